import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {BottomBar} from '../../../components/BottomBar';
import {Button} from '../../../components/Button';
import {ButtonRow} from '../../../components/ButtonRow';
import {SectionLabel} from '../../../components/SectionLabel';
import type {QuotationDetails} from '../../../database/quotations';
import type {LocalQuotation} from '../../../domain/quotation';
import {useDraftActions} from '../../../features/cart/useDraftActions';
import {useSubmitQuotation} from '../../../features/quotations/useSubmitQuotation';
import {useCurrentUser} from '../../../features/session/useCurrentUser';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {QuotationBanner} from './QuotationBanner';
import {QuotationOverview} from './QuotationOverview';
import {ReadOnlyLineList} from './ReadOnlyLineList';
import {ReopenDialog} from './ReopenDialog';
import {StatusHistory} from './StatusHistory';
import {SubmitButton} from './SubmitButton';

function SignedActions({quotationId}: {quotationId: string}) {
  const {t} = useTranslation();
  const {duplicateQuotation} = useDraftActions();
  const [isReopening, setIsReopening] = useState(false);
  const buttonProps = {variant: 'secondary', size: 'small'} as const;

  return (
    <ButtonRow>
      <Button
        {...buttonProps}
        icon="create-outline"
        label={t('common.edit')}
        onPress={() => setIsReopening(true)}
      />
      <Button
        {...buttonProps}
        icon="copy-outline"
        label={t('quotations.duplicate')}
        onPress={() => duplicateQuotation(quotationId)}
      />
      {isReopening && (
        <ReopenDialog quotationId={quotationId} onClose={() => setIsReopening(false)} />
      )}
    </ButtonRow>
  );
}

function MainAction({quotation}: {quotation: LocalQuotation}) {
  const {t} = useTranslation();
  const {duplicateQuotation} = useDraftActions();
  const submitQuotation = useSubmitQuotation();
  const {id: quotationId, status, copyRecipientEmail} = quotation;

  if (quotation.submitError !== null) {
    return (
      <Button
        icon="refresh"
        label={t('common.retry')}
        onPress={() => submitQuotation({quotationId, copyRecipientEmail})}
      />
    );
  }
  if (status === 'signed') {
    return <SubmitButton quotation={quotation} />;
  }
  const isOrder = status === 'accepted' || status === 'shipped';
  return (
    <Button
      icon={isOrder ? 'repeat' : 'copy-outline'}
      label={isOrder ? t('quotations.detail.reorder') : t('quotations.duplicate')}
      onPress={() => duplicateQuotation(quotationId)}
    />
  );
}

/** A read-only quotation. Another salesperson's, which an administrator sees, has only its PDF. */
export function QuotationDetail({details}: {details: QuotationDetails}) {
  const {quotation} = details;
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const isOwn = useCurrentUser().id === quotation.ownerId;

  const header = (
    <View className="gap-3 pb-2 pt-4">
      <QuotationOverview quotation={quotation} />
      {quotation.status === 'signed' && <SignedActions quotationId={quotation.id} />}
      <SectionLabel title={t('quotations.itemCount', {count: quotation.lines.length})} />
    </View>
  );
  const history = (
    <View className="gap-2">
      <SectionLabel title={t('quotations.detail.history')} />
      <StatusHistory quotation={quotation} />
    </View>
  );

  return (
    <>
      <QuotationBanner details={details} />
      <ReadOnlyLineList quotation={quotation} header={header} footer={history} />
      <BottomBar>
        <Button
          variant={isOwn ? 'secondary' : 'primary'}
          label={t('quotations.detail.viewPdf')}
          onPress={() => navigation.navigate('QuotationPreview', {quotationId: quotation.id})}
        />
        {isOwn && <MainAction quotation={quotation} />}
      </BottomBar>
    </>
  );
}
