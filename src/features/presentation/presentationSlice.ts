import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

const initialState = {isPresenting: false, hidesPrices: false};

/** Persisted, so that restarting the app does not end presentation mode. */
export const presentationSlice = createSlice({
  name: 'presentation',
  initialState,
  reducers: {
    startPresentation(state) {
      state.isPresenting = true;
    },
    endPresentation(state) {
      state.isPresenting = false;
    },
    setHidesPrices(state, action: PayloadAction<boolean>) {
      state.hidesPrices = action.payload;
    },
  },
  selectors: {
    selectIsPresenting: state => state.isPresenting,
    selectHidesPrices: state => state.hidesPrices,
    selectArePricesVisible: state => !(state.isPresenting && state.hidesPrices),
  },
});

export const {startPresentation, endPresentation, setHidesPrices} = presentationSlice.actions;
export const {selectIsPresenting, selectHidesPrices, selectArePricesVisible} =
  presentationSlice.selectors;
