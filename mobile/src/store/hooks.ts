import type { Action } from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';
import { useUserClient } from '../sync/useDataClient';
import type { AppStore, RootState } from './store';

export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();

/** Returns a dispatch function that stores the new state first, and rejects if the device cannot store it. */
export function useDurableDispatch(): (action: Action) => Promise<void> {
  return useUserClient().dispatchDurably;
}
