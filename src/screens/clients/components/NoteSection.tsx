import {compareDesc} from 'date-fns';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {ClientNote} from '../../../api/types';
import {Badge} from '../../../components/Badge';
import {RowGroup} from '../../../components/RowGroup';
import {SectionLabel} from '../../../components/SectionLabel';
import {Text} from '../../../components/Text';
import type {LocalClient} from '../../../database/clients';
import {joinDetails} from '../../../domain/joinDetails';
import {useCurrentUser} from '../../../features/session/useCurrentUser';
import {useFormatters} from '../../../hooks/useFormatters';
import {ConflictingValues} from './ConflictingValues';
import {EmptySection} from './EmptySection';
import {NoteSheet} from './NoteSheet';

function NoteRow({client, note}: {client: LocalClient; note: ClientNote}) {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const isOwnNote = useCurrentUser().name === note.authorName;

  return (
    <View className="gap-1 p-3.5">
      {note.kind === 'conflictCopy' && (
        <Badge label={t('clients.notes.conflictCopy')} tone="amber" className="self-start" />
      )}
      {note.text !== '' && <Text selectable>{note.text}</Text>}
      {note.fieldValues && <ConflictingValues client={client} values={note.fieldValues} />}
      <Text variant="caption" color="textMuted">
        {joinDetails(formatDateTime(note.createdAt), isOwnNote ? '' : note.authorName)}
      </Text>
    </View>
  );
}

export function NoteSection({client}: {client: LocalClient}) {
  const {t} = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  const notes = [...client.notes].sort((a, b) => compareDesc(a.createdAt, b.createdAt));

  return (
    <>
      <SectionLabel
        title={t('clients.notes.title')}
        action={{label: t('clients.notes.add'), onPress: () => setIsAdding(true)}}
      />
      {notes.length === 0 ? (
        <EmptySection message={t('clients.notes.empty')} />
      ) : (
        <RowGroup>
          {notes.map(note => (
            <NoteRow key={note.id} client={client} note={note} />
          ))}
        </RowGroup>
      )}
      {isAdding && <NoteSheet clientId={client.id} onClose={() => setIsAdding(false)} />}
    </>
  );
}
