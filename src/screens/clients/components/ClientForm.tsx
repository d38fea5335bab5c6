import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect, useEffectEvent, useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {BottomBar} from '../../../components/BottomBar';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {DiscardChangesGuard} from '../../../components/DiscardChangesGuard';
import {FormTextField} from '../../../components/FormTextField';
import {ScrollContent} from '../../../components/ScrollContent';
import {SectionLabel} from '../../../components/SectionLabel';
import type {LocalClient} from '../../../database/clients';
import {NEW_CLIENT_VALUES} from '../../../domain/client';
import {listClientFields} from '../../../domain/clientFields';
import {clientsApi} from '../../../features/clients/clientsApi';
import {useUpdateClient} from '../../../features/clients/useUpdateClient';
import {useCompany} from '../../../features/company/useCompany';
import {useRunMutation} from '../../../features/useRunMutation';
import {createClientEdit, createClientSchema, type ClientFormValues} from '../clientForm';
import {CustomFieldInput} from './CustomFieldInput';
import {DuplicateWarning} from './DuplicateWarning';

type Props = {
  /** Absent for a new client. */
  client?: LocalClient;
  initialName?: string;
  onSave: (clientId: string) => void;
};

export function ClientForm({client, initialName = '', onSave}: Props) {
  const {t} = useTranslation();
  const {clientFieldDefs} = useCompany();
  const runMutation = useRunMutation();
  const updateClient = useUpdateClient();
  const [savedClientId, setSavedClientId] = useState<string>();
  // Fixed at mount, so that a sync does not replace what the user is typing.
  const [initialClient] = useState(client);
  const [initialValues] = useState<ClientFormValues>(() => ({
    name: client?.name ?? initialName,
    contact: client?.contact ?? '',
    fields: listClientFields(client ?? NEW_CLIENT_VALUES, clientFieldDefs),
  }));
  const {control, formState, handleSubmit, setFocus} = useForm({
    resolver: zodResolver(createClientSchema(initialValues, t)),
    defaultValues: initialValues,
  });

  // Leaving in an effect lets DiscardChangesGuard see first that the changes are saved.
  const leaveForm = useEffectEvent(onSave);
  useEffect(() => {
    if (savedClientId !== undefined) {
      leaveForm(savedClientId);
    }
  }, [savedClientId]);

  const submitForm = handleSubmit(async values => {
    const edit = createClientEdit(initialValues, values);
    if (client === undefined) {
      const result = await runMutation(clientsApi.endpoints.createClient, {
        ...edit,
        name: values.name,
      });
      setSavedClientId(result?.data);
    } else if (
      Object.keys(edit).length === 0 ||
      (await updateClient(client.id, edit, initialClient))
    ) {
      setSavedClientId(client.id);
    }
  });

  return (
    <>
      <ScrollContent>
        <Card className="gap-4 p-4">
          <FormTextField
            control={control}
            name="name"
            label={t('clients.form.name')}
            placeholder={t('clients.form.namePlaceholder')}
            autoFocus={client === undefined}
            autoCapitalize="words"
            autoCorrect={false}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('contact')}
          />
          <DuplicateWarning control={control} clientId={client?.id} />
          <FormTextField
            control={control}
            name="contact"
            label={t('clients.form.contact')}
            autoCapitalize="words"
            autoCorrect={false}
          />
        </Card>
        {initialValues.fields.length > 0 && (
          <>
            <SectionLabel title={t('clients.form.details')} />
            <Card className="gap-5 p-4">
              {initialValues.fields.map((field, index) => (
                <CustomFieldInput
                  key={field.key}
                  control={control}
                  clientId={client?.id}
                  initialField={field}
                  index={index}
                />
              ))}
            </Card>
          </>
        )}
      </ScrollContent>
      <BottomBar avoidsKeyboard>
        <Button
          label={t('clients.form.save')}
          loading={formState.isSubmitting}
          onPress={() => submitForm()}
        />
      </BottomBar>
      <DiscardChangesGuard hasChanges={formState.isDirty && savedClientId === undefined} />
    </>
  );
}
