import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import {startPresentation} from '../presentation/presentationSlice';

/** Hidden field keys that the user chose to show, by client id. Never persisted. */
type RevealedFieldsState = Record<string, string[]>;

const initialState: RevealedFieldsState = {};

export const revealedFieldsSlice = createSlice({
  name: 'revealedFields',
  initialState,
  reducers: {
    toggleRevealedField(state, action: PayloadAction<{clientId: string; key: string}>) {
      const {clientId, key} = action.payload;
      const keys = state[clientId] ?? [];
      state[clientId] = keys.includes(key) ? keys.filter(other => other !== key) : [...keys, key];
    },
  },
  extraReducers: builder => builder.addCase(startPresentation, () => initialState),
});

export const {toggleRevealedField} = revealedFieldsSlice.actions;
