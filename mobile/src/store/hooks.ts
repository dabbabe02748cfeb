import type { Action } from '@reduxjs/toolkit';
import { useDispatch, useSelector, type EqualityFn } from 'react-redux';
import { useUserClient } from '../sync/useDataClient';
import type { AppStore, RootState } from './store';

/** Passes a new selector on each render, for the reason that `useStoreSnapshot` documents. */
export function useAppSelector<Selection>(
  select: (state: RootState) => Selection,
  isEqual?: EqualityFn<Selection>,
): Selection {
  'use no memo';
  return useSelector((state: RootState) => select(state), isEqual);
}

export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();

/** Returns a dispatch function that stores the new state first, and rejects if the device cannot store it. */
export function useDurableDispatch(): (action: Action) => Promise<void> {
  return useUserClient().dispatchDurably;
}
