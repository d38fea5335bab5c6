import {useTranslation} from 'react-i18next';

import {Text} from './Text';

/** The struck-out price before a promotion. */
export function RegularPrice({
  price,
  variant = 'caption',
}: {
  price: string;
  variant?: 'caption' | 'large';
}) {
  const {t} = useTranslation();

  return (
    <Text
      aria-label={t('catalog.price.regular', {price})}
      variant={variant}
      color="textMuted"
      className="line-through">
      {price}
    </Text>
  );
}
