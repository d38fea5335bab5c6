import {useWatch, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Banner} from '../../../components/Banner';
import {findLikelyDuplicate} from '../../../domain/client';
import {useListClientsQuery} from '../../../features/clients/clientsApi';
import {useLanguage} from '../../../hooks/useLanguage';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import type {ClientFormValues} from '../clientForm';

type Props = {control: Control<ClientFormValues>; clientId?: string};

export function DuplicateWarning({control, clientId}: Props) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const name = useWatch({control, name: 'name'});
  const {data: clients = []} = useListClientsQuery(useLanguage());
  const otherClients = clients.filter(client => client.id !== clientId);
  const duplicate = findLikelyDuplicate(otherClients, name);

  if (duplicate === undefined) {
    return null;
  }
  return (
    <Banner
      rounded
      message={t('clients.duplicate', {name: duplicate.name})}
      action={{
        label: t('clients.form.openDuplicate'),
        onPress: () => navigation.push('Client', {clientId: duplicate.id}),
      }}
    />
  );
}
