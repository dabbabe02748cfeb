import { useAppSelector } from '../store/hooks';
import { useDataClient } from '../sync/useDataClient';

export function useSession() {
  const { signIn, signOut } = useDataClient().session;
  const { status, endReason } = useAppSelector((state) => state.session);
  const account = useAppSelector((state) => state.account);
  return {
    status,
    hasExpired: endReason === 'expired',
    isAccountDeleted: endReason === 'accountDeleted',
    account,
    signIn,
    signOut,
  };
}
