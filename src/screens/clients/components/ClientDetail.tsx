import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Avatar} from '../../../components/Avatar';
import {Banner} from '../../../components/Banner';
import {BottomBar} from '../../../components/BottomBar';
import {Button} from '../../../components/Button';
import {Icon} from '../../../components/Icon';
import {ScrollContent} from '../../../components/ScrollContent';
import {Text} from '../../../components/Text';
import type {LocalClient} from '../../../database/clients';
import {useDraftActions} from '../../../features/cart/useDraftActions';
import {useUpdateClient} from '../../../features/clients/useUpdateClient';
import {useListQuotationsQuery} from '../../../features/quotations/quotationsApi';
import {describeFailureReason} from '../../../features/sync/describeFailureReason';
import {ClientActions} from './ClientActions';
import {DeleteClientButton} from './DeleteClientButton';
import {FieldSection} from './FieldSection';
import {NoteSection} from './NoteSection';
import {QuotationSection} from './QuotationSection';

const syncStateAppearances = {
  synced: {icon: 'cloud-done-outline', color: 'textMuted'},
  pending: {icon: 'cloud-upload-outline', color: 'amber'},
  error: {icon: 'alert-circle-outline', color: 'rose'},
} as const;

function ClientBottomBar({client}: {client: LocalClient}) {
  const {t} = useTranslation();
  const {startDraft, duplicateQuotation} = useDraftActions();
  const updateClient = useUpdateClient();
  const {data: quotations} = useListQuotationsQuery({clientId: client.id});
  const lastOrder = quotations?.find(({status}) => status !== 'draft' && status !== 'rejected');

  if (!client.active) {
    return (
      <BottomBar>
        <Button
          label={t('clients.detail.reactivate')}
          onPress={() => updateClient(client.id, {active: true})}
        />
      </BottomBar>
    );
  }
  return (
    <BottomBar>
      {lastOrder && (
        <Button
          label={t('quotations.detail.reorder')}
          variant="secondary"
          onPress={() => duplicateQuotation(lastOrder.id)}
        />
      )}
      <Button
        label={t('quotations.newQuotation')}
        icon="add"
        onPress={() => startDraft(client.id)}
      />
    </BottomBar>
  );
}

type Props = {
  client: LocalClient;
  /** Puts Star and Edit beside the name, for a pane that has no header of its own. */
  showsActions?: boolean;
  onDelete: () => void;
};

export function ClientDetail({client, showsActions = false, onDelete}: Props) {
  const {t} = useTranslation();
  const updateClient = useUpdateClient();
  const {icon, color} = syncStateAppearances[client.syncState];

  return (
    <>
      {!client.active && <Banner tone="gray" message={t('clients.detail.inactive')} />}
      {client.syncError && (
        <Banner
          tone="rose"
          message={t('clients.detail.syncError', {
            reason: describeFailureReason(client.syncError.code, t),
          })}
          action={{label: t('common.retry'), onPress: () => updateClient(client.id, {})}}
        />
      )}
      <ScrollContent
        secondColumn={
          <>
            <NoteSection client={client} />
            <QuotationSection clientId={client.id} />
            {client.active && <DeleteClientButton client={client} onDelete={onDelete} />}
          </>
        }>
        <View className="flex-row items-center gap-3">
          <Avatar name={client.name} size="large" />
          <View className="flex-1">
            <Text role="heading" variant="title">
              {client.name}
            </Text>
            <View className="flex-row flex-wrap items-center gap-x-3">
              {client.contact !== '' && (
                <Text variant="caption" color="textMuted">
                  {client.contact}
                </Text>
              )}
              <View className="flex-row items-center gap-1">
                <Icon name={icon} size={14} color={color} />
                <Text variant="caption" color={color}>
                  {t(`clients.syncState.${client.syncState}`)}
                </Text>
              </View>
            </View>
          </View>
          {showsActions && <ClientActions client={client} variant="surface" />}
        </View>
        <FieldSection client={client} />
      </ScrollContent>
      <ClientBottomBar client={client} />
    </>
  );
}
