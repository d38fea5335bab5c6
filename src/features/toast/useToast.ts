import {useContext} from 'react';

import {ToastControlsContext, type ToastControls} from './ToastContext';

export function useToast(): ToastControls {
  const controls = useContext(ToastControlsContext);
  if (controls === null) {
    throw new Error('useToast must be called inside ToastProvider');
  }
  return controls;
}
