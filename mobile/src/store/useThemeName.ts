import type { ThemeName } from '@hemlore/contract';
import { useUserClient } from '../sync/useDataClient';
import { useAppSelector } from './hooks';

export function useThemeName(): ThemeName {
  return useAppSelector((state) => state.theme.name);
}

/** The choice applies at once, also offline, and reaches the account with the next sync. */
export function useSetThemeName(): (name: ThemeName) => void {
  return useUserClient().setThemeName;
}
