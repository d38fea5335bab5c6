import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {ProductSortOrder} from '../../database/productOrdering';

export const DISPLAY_MODES = ['grid', 'list', 'large'] as const;
export type DisplayMode = (typeof DISPLAY_MODES)[number];

export const SLIDE_INTERVALS_SECONDS = [3, 5, 8, 10, 15, 20, 30];

type CatalogState = {
  displayMode: DisplayMode;
  sortOrder: ProductSortOrder;
  slideIntervalSeconds: number;
  isMusicMuted: boolean;
};

const initialState: CatalogState = {
  displayMode: 'grid',
  sortOrder: 'name',
  slideIntervalSeconds: 5,
  isMusicMuted: false,
};

/** The remembered preferences of the catalog and the slideshow. */
export const catalogSlice = createSlice({
  name: 'catalog',
  initialState,
  reducers: {
    setDisplayMode(state, action: PayloadAction<DisplayMode>) {
      state.displayMode = action.payload;
    },
    setSortOrder(state, action: PayloadAction<ProductSortOrder>) {
      state.sortOrder = action.payload;
    },
    setSlideInterval(state, action: PayloadAction<number>) {
      state.slideIntervalSeconds = action.payload;
    },
    toggleMusic(state) {
      state.isMusicMuted = !state.isMusicMuted;
    },
  },
  selectors: {
    selectCatalogPreferences: state => state,
  },
});

export const {setDisplayMode, setSortOrder, setSlideInterval, toggleMusic} = catalogSlice.actions;
export const {selectCatalogPreferences} = catalogSlice.selectors;
