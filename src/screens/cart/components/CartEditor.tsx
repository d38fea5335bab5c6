import {useCallback, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import {BottomBar} from '../../../components/BottomBar';
import {Button} from '../../../components/Button';
import {ButtonRow} from '../../../components/ButtonRow';
import {Card} from '../../../components/Card';
import {Pane} from '../../../components/Pane';
import type {LocalQuotation} from '../../../domain/quotation';
import {findSigningBlocker} from '../../../domain/quotationStatus';
import {closeCart} from '../../../features/cart/cartSlice';
import {useEditDraft} from '../../../features/cart/useEditDraft';
import {useAppDispatch} from '../../../features/hooks';
import {useToast} from '../../../features/toast/useToast';
import {useIsLargeText} from '../../../hooks/useIsLargeText';
import {useIsNarrowLayout} from '../../../hooks/useIsNarrowLayout';
import {useIsTabletLayout} from '../../../hooks/useIsTabletLayout';
import {useIsWideLayout} from '../../../hooks/useIsWideLayout';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {TextSection} from '../../quotations/components/TextSection';
import {useStepperRegistry} from '../useStepperRegistry';
import {AddProductButtons} from './AddProductButtons';
import {BlockedLinesBanner} from './BlockedLinesBanner';
import {CartLineList} from './CartLineList';
import {CartTotals} from './CartTotals';
import {ClientDetails} from './ClientDetails';
import {DetailsCard} from './DetailsCard';
import {DetailsSheet} from './DetailsSheet';
import {NoticeBanner} from './NoticeBanner';
import {SuggestedProducts} from './SuggestedProducts';

type Props = {draft: LocalQuotation; clientCard: ReactNode; onSign: () => void};

/** A draft with lines: one column on a phone, lines beside the totals in the wide layout. */
export function CartEditor({draft, clientCard, onSign}: Props) {
  const {t} = useTranslation();
  const {showToast} = useToast();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isWide = useIsWideLayout();
  const isTablet = useIsTabletLayout();
  const isNarrow = useIsNarrowLayout();
  const isLargeText = useIsLargeText();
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

  const lastProductId = draft.lines.at(-1)?.catalogState?.productId;
  const detailsCard = <DetailsCard validUntil={draft.validUntil} onPress={openDetails} />;
  // At large text sizes the totals scroll with the lines, because they would fill half the screen.
  const totals = <CartTotals draft={draft} />;
  const header = isWide ? <View className="h-3" /> : <View className="py-3">{clientCard}</View>;
  const footer = (
    <View className="gap-3 pb-8 pt-3">
      {isLargeText && <Card className="px-3.5 py-3">{totals}</Card>}
      {!isWide && detailsCard}
      <ButtonRow>
        <AddProductButtons />
      </ButtonRow>
      {isTablet && lastProductId !== undefined && <SuggestedProducts productId={lastProductId} />}
    </View>
  );

  return (
    <View className={isWide ? 'flex-1 flex-row' : 'flex-1'}>
      <Pane side={isWide ? 'left' : 'both'} className="flex-1">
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
      </Pane>
      <Pane
        side={isWide ? 'right' : 'both'}
        className={isWide ? 'w-[360px] border-l border-border' : 'w-full'}>
        {isWide && (
          <ScrollView
            contentContainerClassName="gap-3 px-4 py-3"
            keyboardShouldPersistTaps="handled">
            {clientCard}
            {isTablet && draft.clientSnapshot && <ClientDetails client={draft.clientSnapshot} />}
            {detailsCard}
            <TextSection title={t('quotations.details.notes')} text={draft.notes} />
            <TextSection title={t('quotations.details.terms')} text={draft.terms} />
          </ScrollView>
        )}
        <BottomBar summary={!isLargeText && totals}>
          <Button
            variant="secondary"
            label={isNarrow ? t('common.save') : t('quotations.cart.saveDraft')}
            onPress={() => commitQuantities() && closeDraft()}
          />
          <Button
            label={t('quotations.cart.reviewAndSign')}
            disabled={findSigningBlocker(draft) === 'blockedLines'}
            onPress={() => commitQuantities() && onSign()}
          />
        </BottomBar>
      </Pane>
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
