import {useEffect} from 'react';

import {useAppSelector} from '../../../features/hooks';
import {selectIsKeyboardCaptureEnabled} from '../../../features/scanning/scannerSlice';
import {useSerialScanner} from '../../../features/scanning/SerialScannerProvider';
import {KeyboardCapture} from './KeyboardCapture';

/** Reports the codes of the serial scanner and of a keyboard-mode scanner while it is mounted. */
export function ScanListener({onScan}: {onScan: (code: string) => void}) {
  const {addScanListener} = useSerialScanner();
  const isKeyboardCaptureEnabled = useAppSelector(selectIsKeyboardCaptureEnabled);

  useEffect(() => addScanListener(onScan), [addScanListener, onScan]);

  return isKeyboardCaptureEnabled ? <KeyboardCapture onScan={onScan} /> : null;
}
