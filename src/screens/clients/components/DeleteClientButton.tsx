import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {ConfirmDialog} from '../../../components/ConfirmDialog';
import {Icon} from '../../../components/Icon';
import {Row} from '../../../components/Row';
import {RowGroup} from '../../../components/RowGroup';
import type {LocalClient} from '../../../database/clients';
import {clientsApi} from '../../../features/clients/clientsApi';
import {useToast} from '../../../features/toast/useToast';
import {useRunMutation} from '../../../features/useRunMutation';

export function DeleteClientButton({
  client,
  onDelete,
}: {
  client: LocalClient;
  onDelete: () => void;
}) {
  const {t} = useTranslation();
  const {showToast} = useToast();
  const runMutation = useRunMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteClient() {
    setIsConfirming(false);
    const result = await runMutation(clientsApi.endpoints.deleteClient, client.id);
    if (result !== null) {
      showToast({title: t(`clients.delete.${result.data}`)});
      onDelete();
    }
  }

  return (
    <>
      <RowGroup>
        <Row
          title={t('clients.delete.action')}
          titleColor="rose"
          leading={<Icon name="trash-outline" color="rose" />}
          trailing={null}
          onPress={() => setIsConfirming(true)}
        />
      </RowGroup>
      {isConfirming && (
        <ConfirmDialog
          destructive
          title={t('clients.delete.title', {name: client.name})}
          message={
            client.isRemovable
              ? t('clients.delete.removeMessage')
              : t('clients.delete.deactivateMessage')
          }
          confirmLabel={t('common.delete')}
          onConfirm={deleteClient}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
