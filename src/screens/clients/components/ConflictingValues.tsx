import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {ClientNote} from '../../../api/types';
import {Button} from '../../../components/Button';
import {Text} from '../../../components/Text';
import type {LocalClient} from '../../../database/clients';
import {createEditBetween} from '../../../domain/client';
import {getFieldValue, listClientFields} from '../../../domain/clientFields';
import {useUpdateClient} from '../../../features/clients/useUpdateClient';
import {useCompany} from '../../../features/company/useCompany';
import {useToast} from '../../../features/toast/useToast';
import {FieldRow, type DisplayedField} from './FieldRow';

const STANDARD_FIELDS = [
  {key: 'name', labelKey: 'clients.form.name'},
  {key: 'contact', labelKey: 'clients.form.contact'},
  {key: 'important', labelKey: 'clients.important'},
  {key: 'active', labelKey: 'clients.active'},
] as const;

type Props = {client: LocalClient; values: NonNullable<ClientNote['fieldValues']>};

/** Shows the values of a conflict copy that differ from the client's current ones, and applies them. */
export function ConflictingValues({client, values}: Props) {
  const {t} = useTranslation();
  const {clientFieldDefs} = useCompany();
  const {showToast} = useToast();
  const updateClient = useUpdateClient();

  async function applyValues() {
    const undoEdit = createEditBetween(values, client);
    if (await updateClient(client.id, createEditBetween(client, values))) {
      showToast({
        title: t('clients.notes.applied'),
        action: {label: t('common.undo'), onPress: () => updateClient(client.id, undoEdit)},
      });
    }
  }

  function formatValue(value: string | boolean): string {
    return typeof value === 'string' ? value : t(value ? 'clients.notes.yes' : 'clients.notes.no');
  }

  const standardFields = STANDARD_FIELDS.filter(({key}) => values[key] !== client[key]).map(
    ({key, labelKey}): DisplayedField => ({
      key,
      label: t(labelKey),
      type: 'text',
      value: formatValue(values[key]),
      isHidden: false,
    }),
  );
  const customFields = listClientFields({...client, custom: values.custom}, clientFieldDefs).filter(
    ({key, value}) => value !== getFieldValue(client, key),
  );
  const fields = [...standardFields, ...customFields];

  if (fields.length === 0) {
    return <Text>{t('clients.notes.conflictResolved')}</Text>;
  }
  return (
    <>
      <Text>{t('clients.notes.conflictMessage')}</Text>
      <View className="my-1 rounded-input bg-background">
        {fields.map((field, index) => (
          <FieldRow key={index} clientId={client.id} field={field} />
        ))}
      </View>
      <Button
        variant="secondary"
        size="small"
        label={t('clients.notes.apply')}
        className="mb-1"
        onPress={applyValues}
      />
    </>
  );
}
