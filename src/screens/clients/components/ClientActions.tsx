import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {IconButton} from '../../../components/IconButton';
import type {LocalClient} from '../../../database/clients';
import {useUpdateClient} from '../../../features/clients/useUpdateClient';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import type {ColorName} from '../../../theme/tokens';

export function ClientActions({client, color}: {client: LocalClient; color: ColorName}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const updateClient = useUpdateClient();
  const {id, important} = client;

  return (
    <View className="flex-row">
      <IconButton
        icon={important ? 'star' : 'star-outline'}
        label={important ? t('clients.detail.unmarkImportant') : t('clients.detail.markImportant')}
        color={important ? 'star' : color}
        onPress={() => updateClient(id, {important: !important})}
      />
      <IconButton
        icon="create-outline"
        label={t('clients.detail.edit')}
        color={color}
        size={24}
        onPress={() => navigation.navigate('ClientForm', {clientId: id})}
      />
    </View>
  );
}
