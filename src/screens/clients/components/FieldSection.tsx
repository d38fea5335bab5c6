import {useTranslation} from 'react-i18next';

import {IconBox} from '../../../components/IconBox';
import {Row} from '../../../components/Row';
import {RowGroup} from '../../../components/RowGroup';
import type {LocalClient} from '../../../database/clients';
import {listClientFields} from '../../../domain/clientFields';
import {useCompany} from '../../../features/company/useCompany';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {FieldRow} from './FieldRow';

export function FieldSection({client}: {client: LocalClient}) {
  const {t} = useTranslation();
  const {clientFieldDefs} = useCompany();
  const navigation = useAppNavigation();
  const fields = listClientFields(client, clientFieldDefs).filter(field => field.value !== '');

  return (
    <RowGroup>
      {fields.map(field => (
        <FieldRow key={field.key} clientId={client.id} field={field} />
      ))}
      {fields.length === 0 && (
        <Row
          title={t('clients.detail.addDetails')}
          subtitle={t('clients.detail.addDetailsHint')}
          leading={<IconBox icon="id-card-outline" />}
          onPress={() => navigation.navigate('ClientForm', {clientId: client.id})}
        />
      )}
    </RowGroup>
  );
}
