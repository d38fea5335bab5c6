import {
  createContext,
  type PropsWithChildren,
  type RefObject,
  useContext,
  useEffectEvent,
  useLayoutEffect,
  useMemo,
} from 'react';
import type {TextInput} from 'react-native';

import {type Register, useRegistry} from '../../hooks/useRegistry';

type ScanListener = (code: string) => void;
type HiddenFieldRef = RefObject<TextInput | null>;

type ScanRouting = {
  /** Undefined on a screen that does not accept scans. */
  listener: ScanListener | undefined;
  registerListener: Register<ScanListener>;
  /** The `HiddenScanField` of the topmost window. */
  hiddenFieldRef: HiddenFieldRef | undefined;
  registerHiddenField: Register<HiddenFieldRef>;
};

const ScanContext = createContext<ScanRouting | null>(null);

/** Connects the scanners to the screen that accepts scans, whichever window or field has the focus. */
export function ScanProvider({children}: PropsWithChildren) {
  const [listener, registerListener] = useRegistry<ScanListener>();
  const [hiddenFieldRef, registerHiddenField] = useRegistry<HiddenFieldRef>();
  const routing = useMemo(
    () => ({listener, registerListener, hiddenFieldRef, registerHiddenField}),
    [listener, registerListener, hiddenFieldRef, registerHiddenField],
  );

  return <ScanContext.Provider value={routing}>{children}</ScanContext.Provider>;
}

export function useScanRouting(): ScanRouting {
  const routing = useContext(ScanContext);
  if (routing === null) {
    throw new Error('useScanRouting must be called inside ScanProvider');
  }
  return routing;
}

/** Calls onScan with each code of the serial scanner and of a keyboard-mode scanner. */
export function useScanListener(onScan: ScanListener, isEnabled = true): void {
  const {registerListener} = useScanRouting();
  const handleScan = useEffectEvent(onScan);

  useLayoutEffect(() => {
    if (isEnabled) {
      return registerListener(code => handleScan(code));
    }
  }, [isEnabled, registerListener]);
}
