import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/Button';
import {Sheet} from '../../../components/Sheet';
import {TextField} from '../../../components/TextField';
import {MAX_CLIENT_TEXT_LENGTH} from '../../../domain/client';
import {clientsApi} from '../../../features/clients/clientsApi';
import {useRunMutation} from '../../../features/useRunMutation';

export function NoteSheet({clientId, onClose}: {clientId: string; onClose: () => void}) {
  const {t} = useTranslation();
  const runMutation = useRunMutation();
  const [text, setText] = useState('');
  const [isSaving, setIsSaving] = useState(false);
  const isTooLong = text.length > MAX_CLIENT_TEXT_LENGTH;

  async function saveNote() {
    setIsSaving(true);
    if (await runMutation(clientsApi.endpoints.addVisitNote, {id: clientId, text})) {
      onClose();
    } else {
      setIsSaving(false);
    }
  }

  return (
    <Sheet
      title={t('clients.notes.add')}
      footer={
        <Button
          label={t('clients.notes.save')}
          disabled={text === '' || isTooLong}
          loading={isSaving}
          onPress={saveNote}
        />
      }
      hasChanges={text !== ''}
      onClose={onClose}>
      <TextField
        label={t('clients.notes.label')}
        placeholder={t('clients.notes.placeholder')}
        error={isTooLong ? t('clients.form.tooLong', {limit: MAX_CLIENT_TEXT_LENGTH}) : undefined}
        multiline
        autoFocus
        onChangeText={value => setText(value.trim())}
      />
    </Sheet>
  );
}
