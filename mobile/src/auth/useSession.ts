import { useAppSelector } from '../store/hooks';
import { useDataClient } from '../sync/useDataClient';

export function useSession() {
  const { signIn, signOut } = useDataClient().session;
  const { status, hasExpired } = useAppSelector((state) => state.session);
  const account = useAppSelector((state) => state.account);
  return { status, hasExpired, account, signIn, signOut };
}
