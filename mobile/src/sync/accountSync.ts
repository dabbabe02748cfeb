import { endpoints, type Account, type AccountChanges } from '@hemlore/contract';
import { QueryObserver } from '@tanstack/react-query';
import { throwIfAborted } from '../api/apiError';
import { queryKeys } from '../query/queryKeys';
import { accountReceived } from '../store/accountSlice';
import { themeSent } from '../store/themeSlice';
import type { UserContext } from './syncContext';
import { createTaskQueue } from './tasks';

/** Keeps the stored account and the server's in agreement. */
export function createAccountSync({ api, queryClient, store, signal }: UserContext) {
  // Updates run one at a time, so that an older response never replaces a newer one.
  const updateQueue = createTaskQueue();

  const sendChanges = (changes: AccountChanges): Promise<Account> =>
    updateQueue.run(async () => {
      const account = await api.request(endpoints.updateAccount, { body: changes }, { signal });
      await queryClient.cancelQueries({ queryKey: queryKeys.account, exact: true });
      throwIfAborted(signal);
      queryClient.setQueryData(queryKeys.account, account);
      return account;
    });

  return {
    sendChanges,

    async sendTheme(): Promise<void> {
      const { name, isUnsent } = store.getState().theme;
      if (!isUnsent) return;
      await sendChanges({ theme: name });
      store.dispatch(themeSent(name));
    },

    /** Reads the account now and on each foreground, reconnect and invalidation, until the session ends. */
    observeAccount(): void {
      const observer = new QueryObserver(queryClient, {
        queryKey: queryKeys.account,
        queryFn: (query) => api.request(endpoints.getAccount, {}, { signal: query.signal }),
        staleTime: 0,
      });
      const unsubscribe = observer.subscribe(({ data }) => {
        if (data && data !== store.getState().account) store.dispatch(accountReceived(data));
      });
      signal.addEventListener('abort', unsubscribe);
    },
  };
}
export type AccountSync = ReturnType<typeof createAccountSync>;
