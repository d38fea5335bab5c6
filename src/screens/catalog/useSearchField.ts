import {type ComponentProps, type RefObject, useEffect, useRef, useState} from 'react';
import {Keyboard} from 'react-native';

import type {SearchField, SearchFieldHandle} from '../../components/SearchField';
import {KeyboardScanBuffer} from '../../domain/KeyboardScanBuffer';
import type {ScanReceiverHandle} from '../scanner/ScanReceiver';

/** Longer than the gap between a scanner's keystrokes, so that a scan does not filter the list. */
const DEBOUNCE_DELAY_MS = 100;

export type SearchFieldProps = Omit<ComponentProps<typeof SearchField>, 'placeholder'>;

type SearchFieldState = {query: string; clearQuery: () => void; fieldProps: SearchFieldProps};

/** Drives a field in which typing searches, and Enter adds the product that has the typed code. */
export function useSearchField(
  scanReceiverRef: RefObject<ScanReceiverHandle | null>,
): SearchFieldState {
  const fieldRef = useRef<SearchFieldHandle>(null);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [buffer] = useState(() => new KeyboardScanBuffer());
  const [query, setQuery] = useState('');

  useEffect(() => () => clearTimeout(timerRef.current), []);

  function handleChangeText(fieldText: string) {
    buffer.recordChange(fieldText);
    clearTimeout(timerRef.current);
    timerRef.current = setTimeout(() => setQuery(buffer.pendingText.trim()), DEBOUNCE_DELAY_MS);
  }

  function clearQuery() {
    fieldRef.current?.clear();
  }

  async function handleSubmit(fieldText: string) {
    const code = buffer.submitText(fieldText);
    if (code === '') {
      return;
    }
    const wasScan = await scanReceiverRef.current?.handleScan({code, isFromSearchField: true});
    if (buffer.pendingText !== '') {
      // The next scan is arriving. Its Enter clears the field.
      return;
    }
    if (wasScan) {
      clearQuery();
    } else {
      buffer.revertSubmission();
      handleChangeText(fieldText);
      Keyboard.dismiss();
    }
  }

  return {
    query,
    clearQuery,
    fieldProps: {
      ref: fieldRef,
      submitBehavior: 'submit',
      blurOnSubmit: false,
      onChangeText: handleChangeText,
      onSubmitEditing: event => handleSubmit(event.nativeEvent.text),
    },
  };
}
