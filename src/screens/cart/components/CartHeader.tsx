import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ConfirmDialog} from '../../../components/ConfirmDialog';
import {Header} from '../../../components/Header';
import {HeaderButton} from '../../../components/HeaderButton';
import {type Option, OptionSheet} from '../../../components/OptionSheet';
import {cartApi} from '../../../features/cart/cartApi';
import {useDraftActions} from '../../../features/cart/useDraftActions';
import {useToast} from '../../../features/toast/useToast';
import {useRunMutation} from '../../../features/useRunMutation';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {DraftSwitcher} from './DraftSwitcher';

type MenuProps = {
  quotationId: string;
  number: string;
  hasLines: boolean;
  editableClientId?: string | null;
};

function DraftMenu({quotationId, number, hasLines, editableClientId}: MenuProps) {
  const {t} = useTranslation();
  const {showToast} = useToast();
  const {duplicateQuotation} = useDraftActions();
  const navigation = useAppNavigation();
  const runMutation = useRunMutation();
  const [openModal, setOpenModal] = useState<'menu' | 'deleteDialog' | null>(null);

  const actions = {
    preview: () => navigation.navigate('QuotationPreview', {quotationId}),
    duplicate: () => duplicateQuotation(quotationId),
    editClient: () =>
      editableClientId && navigation.navigate('ClientForm', {clientId: editableClientId}),
    delete: () => setOpenModal('deleteDialog'),
  };
  const lineOptions: Option<keyof typeof actions>[] = [
    {
      value: 'preview',
      icon: 'document-text-outline',
      label: t('quotations.cart.previewDraft'),
      description: t('quotations.cart.previewDraftHint'),
    },
    {
      value: 'duplicate',
      icon: 'copy-outline',
      label: t('quotations.duplicate'),
      description: t('quotations.duplicateHint'),
    },
  ];
  const clientOption = {
    value: 'editClient',
    icon: 'person-outline',
    label: t('clients.detail.edit'),
  } as const;
  const options: Option<keyof typeof actions>[] = [
    ...(hasLines ? lineOptions : []),
    ...(editableClientId ? [clientOption] : []),
    {
      value: 'delete',
      icon: 'trash-outline',
      label: t('quotations.drafts.delete'),
      destructive: true,
    },
  ];

  async function deleteDraft() {
    setOpenModal(null);
    if (await runMutation(cartApi.endpoints.deleteDraft, quotationId)) {
      showToast({title: t('quotations.drafts.deleted')});
    }
  }

  return (
    <>
      <HeaderButton
        icon="ellipsis-vertical"
        label={t('common.more')}
        onPress={() => setOpenModal('menu')}
      />
      {openModal === 'menu' && (
        <OptionSheet
          title={number}
          options={options}
          onSelect={action => actions[action]()}
          onClose={() => setOpenModal(null)}
        />
      )}
      {openModal === 'deleteDialog' && (
        <ConfirmDialog
          destructive
          title={t('quotations.drafts.deleteTitle')}
          message={t('quotations.drafts.deleteMessage', {number})}
          confirmLabel={t('common.delete')}
          onConfirm={deleteDraft}
          onCancel={() => setOpenModal(null)}
        />
      )}
    </>
  );
}

/** Names the client too, because the client's card scrolls out of a long cart. */
export const CartHeader = memo(function CartHeaderView({
  quotationId,
  number,
  hasLines = false,
  editableClientId,
  clientName,
}: Partial<MenuProps> & {clientName?: string}) {
  const {t} = useTranslation();

  return (
    <Header
      title={t('quotations.cart.title')}
      subtitle={clientName}
      actions={
        <>
          <DraftSwitcher />
          {quotationId && number ? (
            <DraftMenu
              quotationId={quotationId}
              number={number}
              hasLines={hasLines}
              editableClientId={editableClientId}
            />
          ) : (
            <View className="w-2.5" />
          )}
        </>
      }
    />
  );
});
