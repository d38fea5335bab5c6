import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {PairedDevice} from '../../services/SerialScannerService';

type ScannerState = {
  /** The serial scanner to keep connected. */
  serialDevice: PairedDevice | null;
  /** Whether a screen captures keystrokes while none of its text fields has the focus. */
  isKeyboardCaptureEnabled: boolean;
};

const initialState: ScannerState = {serialDevice: null, isKeyboardCaptureEnabled: true};

export const scannerSlice = createSlice({
  name: 'scanner',
  initialState,
  reducers: {
    setSerialDevice(state, action: PayloadAction<PairedDevice | null>) {
      state.serialDevice = action.payload;
    },
    setKeyboardCaptureEnabled(state, action: PayloadAction<boolean>) {
      state.isKeyboardCaptureEnabled = action.payload;
    },
  },
  selectors: {
    selectSerialDevice: state => state.serialDevice,
    selectIsKeyboardCaptureEnabled: state => state.isKeyboardCaptureEnabled,
  },
});

export const {setSerialDevice, setKeyboardCaptureEnabled} = scannerSlice.actions;
export const {selectSerialDevice, selectIsKeyboardCaptureEnabled} = scannerSlice.selectors;
