import type {ComponentProps, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/Button';
import {Sheet} from '../../../components/Sheet';

type Props = Omit<ComponentProps<typeof Sheet>, 'footer'> & {
  /** A button before Apply. */
  secondaryAction?: ReactNode;
  onSubmit: () => void;
};

export function FormSheet({secondaryAction, onSubmit, ...sheetProps}: Props) {
  const {t} = useTranslation();
  const footer = (
    <>
      {secondaryAction}
      <Button label={t('quotations.discount.apply')} onPress={() => onSubmit()} />
    </>
  );

  return <Sheet {...sheetProps} footer={footer} />;
}
