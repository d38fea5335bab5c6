import {type Ref, useRef, useState} from 'react';
import {
  Keyboard,
  TextInput,
  type TextInputChangeEvent,
  type TextInputProps,
  type TextInputSelectionChangeEvent,
  type TextInputSubmitEditingEvent,
} from 'react-native';

import {appendKeystroke, BURST_TIMEOUT_MS, findScan, type Keystroke} from '../domain/keystrokes';
import {useScanRouting} from '../features/scanning/ScanProvider';

export type ScanAwareInputProps = Omit<TextInputProps, 'onBlur' | 'onChange'> & {
  onBlur?: () => void;
  ref?: Ref<TextInput>;
};

type DetectingInputProps = ScanAwareInputProps & {
  /** Called at most once. Undefined turns the detection off. */
  onScan: ((code: string, previousText: string) => void) | undefined;
};

function countLines(text: string): number {
  return text.split('\n').length;
}

function DetectingInput({onScan, onChangeText, onSubmitEditing, ...props}: DetectingInputProps) {
  const burstRef = useRef<(Keystroke & {previousValue?: string})[]>([]);
  // The LF of a CR LF pair can arrive before this field is replaced.
  const hasScannedRef = useRef(false);
  // After a native blur, Android would send that LF to a button.
  const blursInJavaScript = onScan !== undefined && !props.multiline && !props.submitBehavior;

  function recordKeystroke(text: string, timestamp: number) {
    const keystroke = {text, timestamp, previousValue: props.value};
    burstRef.current = appendKeystroke(burstRef.current, keystroke);
  }

  function reportScan(enterTimestamp: number) {
    const scan = findScan(burstRef.current, enterTimestamp);
    if (scan !== null && onScan !== undefined && !hasScannedRef.current) {
      hasScannedRef.current = true;
      // Only `previousValue` includes selected text that the code replaced.
      onScan(scan.code, burstRef.current[0]?.previousValue ?? scan.textWithoutCode);
    }
  }

  // The native side sets `timeStamp`, so a busy JavaScript thread does not distort the intervals.
  function handleChange({nativeEvent: {text}, timeStamp}: TextInputChangeEvent) {
    if (countLines(text) > countLines(burstRef.current.at(-1)?.text ?? text)) {
      reportScan(timeStamp);
      burstRef.current = [];
    } else {
      recordKeystroke(text, timeStamp);
    }
  }

  // A first key that equals the one selected digit, as in "6" and 690…, changes only the selection.
  function handleSelectionChange({nativeEvent, timeStamp}: TextInputSelectionChangeEvent) {
    const idleMs = timeStamp - (burstRef.current.at(-1)?.timestamp ?? -Infinity);
    if (
      props.value?.length === 1 &&
      nativeEvent.selection.start === 1 &&
      idleMs > BURST_TIMEOUT_MS
    ) {
      recordKeystroke(props.value, timeStamp);
    }
  }

  function handleSubmit(event: TextInputSubmitEditingEvent) {
    reportScan(event.timeStamp);
    if (hasScannedRef.current) {
      return;
    }
    onSubmitEditing?.(event);
    if (blursInJavaScript) {
      Keyboard.dismiss();
    }
  }

  return (
    <TextInput
      {...props}
      submitBehavior={blursInJavaScript ? 'submit' : props.submitBehavior}
      onChange={handleChange}
      onChangeText={text => !hasScannedRef.current && onChangeText?.(text)}
      onSelectionChange={handleSelectionChange}
      onSubmitEditing={handleSubmit}
    />
  );
}

/**
 * The `TextInput` of every visible field. When a keyboard-mode scanner types into it, the code goes
 * to the screen's scan listener, and the field gets its previous text back and ends its editing.
 */
export function ScanAwareInput(props: ScanAwareInputProps) {
  const {listener, hiddenFieldRef} = useScanRouting();
  const [scanCount, setScanCount] = useState(0);
  const [restoredProps, setRestoredProps] = useState<ScanAwareInputProps>({});

  function handleScan(code: string, previousText: string) {
    const hiddenField = hiddenFieldRef?.current;
    props.onChangeText?.(previousText);
    props.onBlur?.();
    hiddenField?.focus();
    // A new field gets the text, because Android discards an update that races with keystrokes.
    setScanCount(scanCount + 1);
    setRestoredProps({
      defaultValue: props.value === undefined ? previousText : undefined,
      autoFocus: !hiddenField,
    });
    listener?.(code);
  }

  return (
    <DetectingInput key={scanCount} {...props} {...restoredProps} onScan={listener && handleScan} />
  );
}
