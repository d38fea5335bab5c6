import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {Company, Region, User} from '../../api/types';

type SessionState = {
  /** `restoreFailed`: the account's database did not open. `restoreSession` tries again. */
  status: 'restoring' | 'restoreFailed' | 'signedOut' | 'signedIn';
  user: User | null;
  /** A copy of the database's row, so that the theme and the screens can read it synchronously. */
  company: Company | null;
  region: Region;
  /** The server refused the refresh token. The app keeps working; sync waits for a sign-in. */
  isExpired: boolean;
};

type Profile = {user: User; company: Company};

const initialState: SessionState = {
  status: 'restoring',
  user: null,
  company: null,
  region: 'domestic',
  isExpired: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    startSession(state, {payload}: PayloadAction<Profile & {lastSyncAt: string | null}>) {
      state.status = 'signedIn';
      state.user = payload.user;
      state.company = payload.company;
    },
    setUser(state, action: PayloadAction<User>) {
      // Assigning each field keeps the object's identity when no value differs.
      state.user = Object.assign(state.user ?? {}, action.payload);
    },
    setCompany(state, action: PayloadAction<Company>) {
      state.company = action.payload;
    },
    setRegion(state, action: PayloadAction<Region>) {
      state.region = action.payload;
    },
    markSessionExpired(state) {
      state.isExpired = true;
    },
    markSessionRenewed(state) {
      state.isExpired = false;
    },
    markRestoreFailed(state) {
      state.status = 'restoreFailed';
    },
    endSession: (state): SessionState => ({
      ...initialState,
      status: 'signedOut',
      region: state.region,
    }),
  },
  selectors: {
    selectSessionStatus: state => state.status,
    selectUser: state => state.user,
    selectCompany: state => state.company,
    selectRegion: state => state.region,
    selectIsSessionExpired: state => state.isExpired,
  },
});

export const {
  startSession,
  setUser,
  setCompany,
  setRegion,
  markSessionExpired,
  markSessionRenewed,
  markRestoreFailed,
  endSession,
} = sessionSlice.actions;

export const {
  selectSessionStatus,
  selectUser,
  selectCompany,
  selectRegion,
  selectIsSessionExpired,
} = sessionSlice.selectors;
