import {useEffect, useMemo, useState, type PropsWithChildren} from 'react';
import {AccessibilityInfo} from 'react-native';

import {useRegistry} from '../../hooks/useRegistry';
import {
  ToastControlsContext,
  ToastStateContext,
  type Toast,
  type ToastControls,
} from './ToastContext';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 7000;

export function ToastProvider({children}: PropsWithChildren) {
  const [toast, setToast] = useState<Toast | null>(null);
  const [activeHostId, registerHost] = useRegistry<string>();
  const [bottomBarHeight, setBottomBarHeight] = useState(0);

  useEffect(() => {
    if (toast === null) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(`${toast.title} ${toast.message ?? ''}`);
    const duration = toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS;
    const timer = setTimeout(() => setToast(null), duration);
    return () => clearTimeout(timer);
  }, [toast]);

  const controls = useMemo<ToastControls>(
    () => ({
      showToast: setToast,
      hideToast: () => setToast(null),
      registerHost,
      setBottomBarHeight,
    }),
    [registerHost],
  );

  return (
    <ToastControlsContext.Provider value={controls}>
      <ToastStateContext.Provider value={{toast, activeHostId, bottomBarHeight}}>
        {children}
      </ToastStateContext.Provider>
    </ToastControlsContext.Provider>
  );
}
