import type { ThemeName } from '@hemlore/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { accountReceived } from './accountSlice';

interface ThemeState {
  name: ThemeName;
  /** True until the server has this choice. Meanwhile it takes precedence over the account's theme. */
  isUnsent: boolean;
}

const initialState: ThemeState = { name: 'light', isUnsent: false };

export const themeSlice = createSlice({
  name: 'theme',
  initialState,
  reducers: {
    themeChosen: (_theme, action: PayloadAction<ThemeName>) => ({ name: action.payload, isUnsent: true }),
    themeSent(theme, action: PayloadAction<ThemeName>) {
      if (theme.name === action.payload) theme.isUnsent = false;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(accountReceived, (theme, action) => {
      if (!theme.isUnsent) theme.name = action.payload.theme;
    }),
});
export const { themeChosen, themeSent } = themeSlice.actions;
