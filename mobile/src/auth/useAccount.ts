import type { Account } from '@hemlore/contract';
import { useMutation } from '@tanstack/react-query';
import { useAppSelector } from '../store/hooks';
import { useUserClient } from '../sync/useDataClient';

/** Ignores the change to `null` at sign-out, because a screen can render again before it unmounts. */
function isSameOrCleared(previousAccount: Account | null, account: Account | null): boolean {
  return account === previousAccount || account === null;
}

export function useAccount(): Account {
  const account = useAppSelector((state) => state.account, isSameOrCleared);
  if (!account) throw new Error('useAccount requires a signed-in user');
  return account;
}

/** Changes the profile or settings. Unlike closet changes, this needs the network. */
export function useUpdateAccount() {
  return useMutation({ mutationFn: useUserClient().updateAccount });
}
