import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {ClientSummary} from '../database/clients';
import {Avatar} from './Avatar';
import {Badge} from './Badge';
import {Icon} from './Icon';
import {Row} from './Row';

type Props = {client: ClientSummary; selected?: boolean; onPress: () => void};

export function ClientRow({client, selected, onPress}: Props) {
  const {t} = useTranslation();

  return (
    <Row
      title={client.name}
      subtitle={client.contact}
      selected={selected}
      aria-selected={selected}
      leading={<Avatar name={client.name} />}
      trailing={
        <>
          {client.syncState === 'error' && (
            <Badge label={t('clients.syncState.error')} tone="rose" />
          )}
          {client.syncState === 'pending' && (
            <View role="img" aria-label={t('clients.syncState.pending')}>
              <Icon name="cloud-upload-outline" size={18} color="textMuted" />
            </View>
          )}
          {client.important && (
            <View role="img" aria-label={t('clients.important')}>
              <Icon name="star" size={18} color="star" />
            </View>
          )}
        </>
      }
      onPress={onPress}
    />
  );
}
