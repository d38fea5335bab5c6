import {clsx} from 'clsx';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {BottomBar} from '../../../components/BottomBar';
import {Button} from '../../../components/Button';
import {DiscardChangesGuard} from '../../../components/DiscardChangesGuard';
import {FormTextField} from '../../../components/FormTextField';
import {OfflineBanner} from '../../../components/OfflineBanner';
import {Pane} from '../../../components/Pane';
import {SectionLabel} from '../../../components/SectionLabel';
import type {LocalQuotation} from '../../../domain/quotation';
import {isSignatureDrawn, SIGNATURE_SIZE, type Stroke} from '../../../domain/signature';
import {signingApi} from '../../../features/quotations/signingApi';
import {useRunMutation} from '../../../features/useRunMutation';
import {useIsLandscape} from '../../../hooks/useIsLandscape';
import {useIsTabletLayout} from '../../../hooks/useIsTabletLayout';
import {ReadOnlyLineList} from '../../quotations/components/ReadOnlyLineList';
import {SignaturePad} from './SignaturePad';
import {SigningSummary} from './SigningSummary';

const KEYBOARD_OFFSET = 48;

/** A lower window omits secondary details, so that the total and the whole pad are in view. */
const FULL_LAYOUT_MIN_HEIGHT = 700;

/** The pad's largest share of the window's height, so that it fits between the two bars. */
const MAX_PAD_HEIGHT_RATIO = 0.55;

export function SigningForm({draft}: {draft: LocalQuotation}) {
  const {t} = useTranslation();
  const runMutation = useRunMutation();
  const {height, fontScale} = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const hasLinePane = useIsTabletLayout();
  const isLandscape = useIsLandscape();
  const isPadBesideSummary = isLandscape && !hasLinePane;
  const isCompact = isLandscape || height / fontScale < FULL_LAYOUT_MIN_HEIGHT;
  const maxPadWidth =
    (height * MAX_PAD_HEIGHT_RATIO * SIGNATURE_SIZE.width) / SIGNATURE_SIZE.height;
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const {control, handleSubmit, setError, formState} = useForm({
    defaultValues: {signerName: draft.clientSnapshot?.contact ?? ''},
  });

  const acceptSignature = handleSubmit(async values => {
    const signerName = values.signerName.trim();
    if (signerName === '') {
      const message = t('quotations.signature.signerNameRequired');
      setError('signerName', {message}, {shouldFocus: true});
      return;
    }
    await runMutation(signingApi.endpoints.signQuotation, {draft, signerName, strokes});
  });

  const pad = (
    <View className="w-full self-center" style={{maxWidth: maxPadWidth}}>
      <SignaturePad
        strokes={strokes}
        onStrokeEnd={stroke => setStrokes(previousStrokes => [...previousStrokes, stroke])}
      />
    </View>
  );

  const linePane = (
    <View className="flex-1 border-r border-border">
      <ReadOnlyLineList
        quotation={draft}
        footer={<View style={{height: insets.bottom}} />}
        header={
          <SectionLabel
            title={t('quotations.itemCount', {count: draft.lines.length})}
            className="mb-2 mt-4"
          />
        }
      />
    </View>
  );

  return (
    <View className="flex-1 flex-row">
      {hasLinePane && linePane}
      <Pane
        side={hasLinePane ? 'right' : 'both'}
        className={hasLinePane ? 'w-[56%] max-w-[560px]' : 'flex-1'}>
        {!isCompact && <OfflineBanner />}
        <KeyboardAwareScrollView bottomOffset={KEYBOARD_OFFSET} keyboardShouldPersistTaps="handled">
          <View
            className={clsx(
              'w-full flex-row gap-4 self-center p-4',
              !isPadBesideSummary && 'max-w-content',
            )}>
            <View className="flex-[2] gap-4">
              <SigningSummary draft={draft} isCompact={isCompact} hasReviewButton={!hasLinePane} />
              {!isPadBesideSummary && pad}
              <FormTextField
                control={control}
                name="signerName"
                label={t('quotations.signature.signerName')}
                autoCapitalize="words"
                autoCorrect={false}
                returnKeyType="done"
              />
            </View>
            {isPadBesideSummary && <View className="flex-[3]">{pad}</View>}
          </View>
        </KeyboardAwareScrollView>
        <BottomBar>
          <Button
            variant="secondary"
            label={t('common.clear')}
            disabled={strokes.length === 0}
            onPress={() => setStrokes([])}
          />
          <Button
            icon="checkmark"
            label={t('quotations.signature.accept')}
            disabled={!isSignatureDrawn(strokes)}
            loading={formState.isSubmitting}
            onPress={() => acceptSignature()}
          />
        </BottomBar>
      </Pane>
      <DiscardChangesGuard hasChanges={isSignatureDrawn(strokes)} />
    </View>
  );
}
