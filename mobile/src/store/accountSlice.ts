import type { Account } from '@hemlore/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const accountSlice = createSlice({
  name: 'account',
  initialState: null as Account | null,
  reducers: { accountReceived: (_account, action: PayloadAction<Account>) => action.payload },
});
export const { accountReceived } = accountSlice.actions;
