import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Header} from '../../components/Header';
import {IconBox} from '../../components/IconBox';
import {Row} from '../../components/Row';
import {RowGroup} from '../../components/RowGroup';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {SectionLabel} from '../../components/SectionLabel';
import {SwitchRow} from '../../components/SwitchRow';
import {useAppDispatch, useAppSelector} from '../../features/hooks';
import {
  selectIsKeyboardCaptureEnabled,
  setKeyboardCaptureEnabled,
} from '../../features/scanning/scannerSlice';
import {useScanListener} from '../../features/scanning/ScanProvider';
import {SerialScannerSection} from './components/SerialScannerSection';

export function ScannerSettingsScreen() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const isKeyboardCaptureEnabled = useAppSelector(selectIsKeyboardCaptureEnabled);
  const [code, setCode] = useState<string | null>(null);
  useScanListener(setCode);

  return (
    <Screen header={<Header title={t('catalog.scanner.title')} />}>
      <ScrollContent>
        <SectionLabel title={t('catalog.scanner.serialSection')} />
        <SerialScannerSection />
        <SectionLabel title={t('catalog.scanner.keyboardSection')} className="mt-2" />
        <RowGroup>
          <SwitchRow
            title={t('catalog.scanner.keyboardCapture')}
            subtitle={t('catalog.scanner.keyboardCaptureHint')}
            leading={<IconBox icon="keypad-outline" tone="violet" />}
            value={isKeyboardCaptureEnabled}
            onChange={isEnabled => dispatch(setKeyboardCaptureEnabled(isEnabled))}
          />
        </RowGroup>
        <SectionLabel title={t('catalog.scanner.testSection')} className="mt-2" />
        <RowGroup>
          <Row
            aria-live="polite"
            title={
              code === null
                ? t('catalog.scanner.testPrompt')
                : t('catalog.scanner.testResult', {code})
            }
            subtitle={t('catalog.scanner.testHint')}
            leading={
              code === null ? (
                <IconBox icon="scan-outline" tone="gray" />
              ) : (
                <IconBox icon="checkmark" tone="green" />
              )
            }
          />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
