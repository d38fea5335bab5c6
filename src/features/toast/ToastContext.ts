import {createContext} from 'react';

export type Toast = {
  title: string;
  message?: string;
  /** Defaults to `success`. */
  type?: 'success' | 'info' | 'warning' | 'error';
  action?: {label: string; onPress: () => void};
};

export type ToastControls = {
  showToast: (toast: Toast) => void;
  hideToast: () => void;
  /** Makes `hostId` the host that draws the toast. Returns a function that unregisters it. */
  registerHost: (hostId: string) => () => void;
  setBottomBarHeight: (height: number) => void;
};

type ToastState = {toast: Toast | null; activeHostId?: string; bottomBarHeight: number};

// Two contexts, so that showing a toast does not render its callers again.
export const ToastControlsContext = createContext<ToastControls | null>(null);
export const ToastStateContext = createContext<ToastState>({toast: null, bottomBarHeight: 0});
