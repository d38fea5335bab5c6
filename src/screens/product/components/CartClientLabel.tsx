import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {useCart} from '../../../features/cart/useCart';

/** Names the client whose quotation receives the product. Renders nothing without a client. */
export function CartClientLabel() {
  const {t} = useTranslation();
  const clientName = useCart()?.clientSnapshot?.name;

  return clientName === undefined ? null : (
    <View className="-my-1 flex-row items-center gap-1.5">
      <Icon name="person-outline" size={14} color="gray" />
      <Text variant="caption" weight="semibold" color="gray" numberOfLines={1} className="shrink">
        {t('quotations.cart.forClient', {client: clientName})}
      </Text>
    </View>
  );
}
