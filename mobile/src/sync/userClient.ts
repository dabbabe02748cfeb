import type { Account, AccountChanges, ThemeName } from '@hemlore/contract';
import { queryKeys } from '../query/queryKeys';
import { createQueryPersistence } from '../query/queryPersistence';
import { accountReceived } from '../store/accountSlice';
import { visibilityAppliedToAll } from '../store/queueSlice';
import { createStatePersistence } from '../store/statePersistence';
import { stateRestored } from '../store/store';
import { themeChosen } from '../store/themeSlice';
import { createAccountSync } from './accountSync';
import { createClosetActions } from './closetActions';
import { buildVisibilityUpdates } from './mutationBuilders';
import { stampMutations } from './mutationTimestamps';
import { createPhotoStore } from './photoStore';
import { omitSupersededRecords } from './queueRules';
import type { AppContext, UserContext } from './syncContext';
import { createSyncEngine } from './syncEngine';

/** Everything that reads or writes the data of one user. After `stop` it writes nothing more. */
export function createUserClient(appContext: AppContext, userId: string) {
  const { store, queryClient, clock, platformServices } = appContext;
  const abortController = new AbortController();
  const statePersistence = createStatePersistence(store, platformServices, userId);
  const queryPersistence = createQueryPersistence(queryClient, platformServices, userId);
  const { signal } = abortController;
  const context: UserContext = { ...appContext, userId, signal, statePersistence, queryPersistence };
  const photoStore = createPhotoStore(context);
  const accountSync = createAccountSync(context);
  const engine = createSyncEngine(context, accountSync);

  return {
    userId,
    engine,
    photoStore,
    closetActions: createClosetActions(context, photoStore, engine),
    dispatchDurably: statePersistence.dispatchDurably,

    setThemeName(name: ThemeName): void {
      store.dispatch(themeChosen(name));
      void engine.synchronize();
    },

    async updateAccount(changes: AccountChanges): Promise<Account> {
      // An edit made during the request is later than "apply to all", and can have left the queue before it ends.
      let earlierQueue = store.getState().queue;
      const unsubscribe = store.subscribe(() => {
        earlierQueue = omitSupersededRecords(earlierQueue, store.getState().queue);
      });
      const account = await accountSync.sendChanges(changes).finally(unsubscribe);
      if (changes.applyVisibilityToAll) {
        const visibility = account.defaultVisibility;
        const mutations = buildVisibilityUpdates(earlierQueue, visibility);
        const updates = stampMutations(mutations, store.getState().queue, clock, platformServices.createUuid);
        const earlierMutationIds = earlierQueue.map(({ id }) => id);
        await statePersistence.dispatchDurably(visibilityAppliedToAll({ visibility, earlierMutationIds, updates }));
        await engine.refreshCloset();
      }
      void queryClient.invalidateQueries({ queryKey: queryKeys.community });
      return account;
    },

    /** Restores the stored data and starts syncing. Returns false if there is neither `account` nor a stored one. */
    async start(account?: Account): Promise<boolean> {
      const state = await statePersistence.readState();
      if (!account && !state.account) return false;
      await queryPersistence.restoreCache();
      if (state.clock) clock.restoreCalibration(state.clock);
      // Before a new sign-in, another user can have used the picker.
      const photoRequest = account ? null : state.photoRequest;
      store.dispatch(stateRestored({ ...state, photoRequest, clock: clock.getCalibration() }));
      statePersistence.start();
      if (account) {
        store.dispatch(accountReceived(account));
        await statePersistence.flush().catch(platformServices.crashReporter.recordError);
      }
      photoStore.startCleanup();
      accountSync.observeAccount();
      void engine.refreshCloset();
      return true;
    },

    async stop(): Promise<void> {
      abortController.abort();
      await engine.waitUntilIdle();
      await photoStore.waitUntilIdle();
      await statePersistence.stop();
    },
  };
}
export type UserClient = ReturnType<typeof createUserClient>;
