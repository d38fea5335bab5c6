import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

type CartState = {
  /** The draft that receives added products. */
  activeQuotationId: string | null;
  /** The currency of new drafts, and of the catalog while there is no cart. */
  preferredCurrency: string | null;
  /** The draft on the Signature screen, which is not repriced. Not persisted. */
  signingQuotationId: string | null;
};

const initialState: CartState = {
  activeQuotationId: null,
  preferredCurrency: null,
  signingQuotationId: null,
};

export const cartSlice = createSlice({
  name: 'cart',
  initialState,
  reducers: {
    activateDraft(state, action: PayloadAction<string>) {
      state.activeQuotationId = action.payload;
    },
    closeCart(state) {
      state.activeQuotationId = null;
    },
    setPreferredCurrency(state, action: PayloadAction<string>) {
      state.preferredCurrency = action.payload;
    },
    suspendRepricing(state, action: PayloadAction<string>) {
      state.signingQuotationId = action.payload;
    },
    resumeRepricing(state) {
      state.signingQuotationId = null;
    },
  },
  selectors: {
    selectActiveQuotationId: state => state.activeQuotationId,
    selectPreferredCurrency: state => state.preferredCurrency,
    selectSigningQuotationId: state => state.signingQuotationId,
  },
});

export const {activateDraft, closeCart, setPreferredCurrency, suspendRepricing, resumeRepricing} =
  cartSlice.actions;

export const {selectActiveQuotationId, selectPreferredCurrency, selectSigningQuotationId} =
  cartSlice.selectors;
