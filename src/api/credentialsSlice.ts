import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Credentials {
  /** Null when signed out, and after the server has refused the token. */
  token: string | null;
  /** Increases at every sign-in and sign-out, but not when the token is renewed. */
  sessionNumber: number;
}

const initialState: Credentials = { token: null, sessionNumber: 0 };

export const credentialsSlice = createSlice({
  name: 'credentials',
  initialState,
  reducers: {
    changeSession(state, { payload: token }: PayloadAction<string | null>) {
      state.token = token;
      state.sessionNumber++;
    },
    renewToken(state, { payload: token }: PayloadAction<string>) {
      state.token = token;
    },
  },
  selectors: {
    selectIsSignedIn: state => state.token !== null,
  },
});

export const { changeSession, renewToken } = credentialsSlice.actions;
export const { selectIsSignedIn } = credentialsSlice.selectors;
