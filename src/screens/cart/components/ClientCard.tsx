import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Avatar} from '../../../components/Avatar';
import {Card} from '../../../components/Card';
import {Chip} from '../../../components/Chip';
import {IconBox} from '../../../components/IconBox';
import {Row} from '../../../components/Row';
import {useCartCurrency} from '../../../features/cart/useCart';
import {useIsNarrowLayout} from '../../../hooks/useIsNarrowLayout';

type Props = {
  clientName?: string;
  quotationNumber?: string;
  onChooseClient: () => void;
  onChooseCurrency: () => void;
};

export const ClientCard = memo(function ClientCardView({
  clientName,
  quotationNumber,
  onChooseClient,
  onChooseCurrency,
}: Props) {
  const {t} = useTranslation();
  const currency = useCartCurrency();
  const isNarrow = useIsNarrowLayout();
  const icon = clientName ? <Avatar name={clientName} /> : <IconBox icon="person-add-outline" />;
  const chooseLabel = t('quotations.cart.chooseClient');

  return (
    <Card className="flex-row items-center pr-3.5">
      <View className="flex-1">
        <Row
          title={clientName ?? chooseLabel}
          titleColor={clientName ? 'text' : 'accent'}
          subtitle={quotationNumber}
          aria-label={
            clientName ? t('quotations.cart.changeClient', {client: clientName}) : chooseLabel
          }
          leading={!isNarrow && icon}
          trailing={null}
          onPress={onChooseClient}
        />
      </View>
      <Chip
        label={currency}
        aria-label={t('quotations.cart.changeCurrency', {currency})}
        trailingIcon="chevron-down"
        onPress={onChooseCurrency}
      />
    </Card>
  );
});
