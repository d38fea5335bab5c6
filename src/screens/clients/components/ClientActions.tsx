import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {IconButton} from '../../../components/IconButton';
import type {LocalClient} from '../../../database/clients';
import {useUpdateClient} from '../../../features/clients/useUpdateClient';
import {useAppNavigation} from '../../../navigation/useAppNavigation';

const variants = {
  header: {color: 'onBrand', starColor: 'starOnBrand'},
  surface: {color: 'accent', starColor: 'star'},
} as const;

type Props = {client: LocalClient; variant: keyof typeof variants};

export function ClientActions({client, variant}: Props) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const updateClient = useUpdateClient();
  const {id, important} = client;
  const {color, starColor} = variants[variant];

  return (
    <View className="flex-row">
      <IconButton
        icon={important ? 'star' : 'star-outline'}
        label={important ? t('clients.detail.unmarkImportant') : t('clients.detail.markImportant')}
        color={important ? starColor : color}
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
