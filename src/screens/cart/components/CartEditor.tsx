import {useCallback, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import type {LocalQuotation} from '../../../domain/quotation';
import {closeCart} from '../../../features/cart/cartSlice';
import {useEditDraft} from '../../../features/cart/useEditDraft';
import {useAppDispatch} from '../../../features/hooks';
import {useToast} from '../../../features/toast/useToast';
import {useIsWideLayout} from '../../../hooks/useIsWideLayout';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {useStepperRegistry} from '../useStepperRegistry';
import {AddProductButtons} from './AddProductButtons';
import {BlockedLinesBanner} from './BlockedLinesBanner';
import {CartLineList} from './CartLineList';
import {CartTotalsBar} from './CartTotalsBar';
import {DetailsCard} from './DetailsCard';
import {DetailsSheet} from './DetailsSheet';
import {NoticeBanner} from './NoticeBanner';

type Props = {draft: LocalQuotation; clientCard: ReactNode; onSign: () => void};

/** A draft with lines: one column on a phone, lines beside the totals in the wide layout. */
export function CartEditor({draft, clientCard, onSign}: Props) {
  const {t} = useTranslation();
  const {showToast} = useToast();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isWide = useIsWideLayout();
  const editDraft = useEditDraft(draft.id);
  const {registerStepper, commitQuantities} = useStepperRegistry();
  const [isEditingDetails, setIsEditingDetails] = useState(false);
  const openDetails = useCallback(() => setIsEditingDetails(true), []);

  function closeDraft() {
    navigation.popTo('Quotations');
    dispatch(closeCart());
    showToast({
      title: t('quotations.cart.draftSaved'),
      message: t('quotations.cart.draftSavedHint'),
    });
  }

  const detailsCard = <DetailsCard validUntil={draft.validUntil} onPress={openDetails} />;
  const header = isWide ? <View className="h-3" /> : <View className="py-3">{clientCard}</View>;
  const footer = (
    <View className="gap-3 pb-8 pt-3">
      {!isWide && detailsCard}
      <View className="flex-row gap-3">
        <AddProductButtons />
      </View>
    </View>
  );

  return (
    <View className={isWide ? 'flex-1 flex-row' : 'flex-1'}>
      <View className="flex-1">
        <BlockedLinesBanner draft={draft} />
        <NoticeBanner
          notices={draft.notices}
          currency={draft.currency}
          onDismiss={() => editDraft({type: 'dismissNotices'})}
        />
        <CartLineList
          draft={draft}
          header={header}
          footer={footer}
          registerStepper={registerStepper}
          commitQuantities={commitQuantities}
        />
      </View>
      <View className={isWide ? 'w-[360px] border-l border-border' : 'w-full'}>
        {isWide && (
          <ScrollView
            contentContainerClassName="gap-3 px-4 py-3"
            keyboardShouldPersistTaps="handled">
            {clientCard}
            {detailsCard}
          </ScrollView>
        )}
        <CartTotalsBar
          draft={draft}
          onSave={() => commitQuantities() && closeDraft()}
          onSign={() => commitQuantities() && onSign()}
        />
      </View>
      {isEditingDetails && (
        <DetailsSheet
          draft={draft}
          editDraft={editDraft}
          onClose={() => setIsEditingDetails(false)}
        />
      )}
    </View>
  );
}
