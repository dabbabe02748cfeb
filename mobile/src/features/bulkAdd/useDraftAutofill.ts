import { useEffect, useRef, useState } from 'react';
import { hasErrorCode } from '../../api/apiError';
import { useDataClient } from '../../sync/useDataClient';
import { usePieceSuggester } from '../autofill/usePieceSuggester';
import { draftPhotoUploaded, suggestionReceived, type BatchProgress } from './bulkAddSlice';

/** One photo uploads while the server analyses another. */
const WORKER_COUNT = 2;

/** These failures concern the service or the connection, so the remaining drafts would fail too. */
const isServiceFailure = (error: unknown) =>
  hasErrorCode(error, 'offline', 'timeout', 'ai_unavailable', 'service_unavailable', 'rate_limited');

/** Requests suggestions for every draft that has had no answer. It changes drafts only and never saves a piece. */
export function useDraftAutofill() {
  const { store } = useDataClient();
  const suggestPieceDetails = usePieceSuggester();
  const [progress, setProgress] = useState<BatchProgress | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const abortControllerRef = useRef<AbortController>(undefined);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function autofillDraft(id: string, signal: AbortSignal): Promise<void> {
    const draft = store.getState().bulkAdd.drafts.find((candidate) => candidate.id === id);
    if (!draft) return;
    const storePhotoKey = (photoKey: string) => store.dispatch(draftPhotoUploaded({ id, photoKey }));
    const suggestion = await suggestPieceDetails(draft.photo, signal, storePhotoKey);
    if (!signal.aborted) store.dispatch(suggestionReceived({ id, suggestion }));
  }

  function cancelAutofill(): void {
    abortControllerRef.current?.abort();
    setProgress(null);
  }

  function startAutofill(): void {
    cancelAutofill();
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    const pendingIds = store
      .getState()
      .bulkAdd.drafts.flatMap(({ id, suggestedValues }) => (suggestedValues ? [] : id));
    const totalCount = pendingIds.length;
    let completedCount = 0;
    const reportProgress = () => setProgress(completedCount < totalCount ? { completedCount, totalCount } : null);

    function handleFailure(error: unknown): void {
      if (signal.aborted) return;
      setHasFailed(true);
      if (isServiceFailure(error)) cancelAutofill();
    }

    async function runWorker(): Promise<void> {
      for (let id = pendingIds.shift(); id !== undefined; id = pendingIds.shift()) {
        await autofillDraft(id, signal).catch(handleFailure);
        if (signal.aborted) return;
        completedCount += 1;
        reportProgress();
      }
    }

    setHasFailed(false);
    reportProgress();
    for (let workerIndex = 0; workerIndex < WORKER_COUNT; workerIndex += 1) void runWorker();
  }

  return { progress, hasFailed, startAutofill, cancelAutofill };
}
export type DraftAutofill = ReturnType<typeof useDraftAutofill>;
