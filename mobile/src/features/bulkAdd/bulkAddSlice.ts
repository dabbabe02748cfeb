import type { Category, PieceSuggestion } from '@hemlore/contract';
import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';
import { formatCount } from '../../format/numbers';
import { mutationsEnqueued } from '../../store/queueSlice';
import { sessionStarted } from '../../store/sessionSlice';
import { applySuggestion, categorizeDraft, editDraft, type DraftEdit, type PieceDraft } from './draftRules';

export interface BatchProgress {
  completedCount: number;
  totalCount: number;
}

/** Selected photos that did not become drafts, worded for the user. */
export interface ImportFailure {
  id: string;
  message: string;
}

interface BulkAddState {
  drafts: PieceDraft[];
  importFailures: ImportFailure[];
  importProgress: BatchProgress | null;
}

const initialState: BulkAddState = { drafts: [], importFailures: [], importProgress: null };

function updateDrafts(state: BulkAddState, ids: readonly string[], update: (draft: PieceDraft) => PieceDraft): void {
  state.drafts = state.drafts.map((draft) => (ids.includes(draft.id) ? update(draft) : draft));
}

function removeDrafts(state: BulkAddState, ids: readonly string[]): void {
  const remainingDrafts = state.drafts.filter(({ id }) => !ids.includes(id));
  if (remainingDrafts.length === state.drafts.length) return;
  state.drafts = remainingDrafts;
  if (remainingDrafts.length === 0) state.importFailures = [];
}

function advanceImport(state: BulkAddState): void {
  if (!state.importProgress) return;
  state.importProgress.completedCount += 1;
  if (state.importProgress.completedCount === state.importProgress.totalCount) state.importProgress = null;
}

export const bulkAddSlice = createSlice({
  name: 'bulkAdd',
  initialState,
  reducers: {
    importStarted(state, { payload: totalCount }: PayloadAction<number>) {
      state.importProgress = totalCount > 0 ? { completedCount: 0, totalCount } : null;
    },
    draftImported(state, { payload: draft }: PayloadAction<PieceDraft>) {
      state.drafts.push(draft);
      advanceImport(state);
    },
    importFailed: {
      prepare: (message: string) => ({ payload: { id: nanoid(), message } }),
      reducer(state, { payload: failure }: PayloadAction<ImportFailure>) {
        state.importFailures.push(failure);
        advanceImport(state);
      },
    },
    importFailureDismissed(state, { payload: failureId }: PayloadAction<string>) {
      state.importFailures = state.importFailures.filter(({ id }) => id !== failureId);
    },
    draftPhotoUploaded(state, { payload: { id, photoKey } }: PayloadAction<{ id: string; photoKey: string }>) {
      updateDrafts(state, [id], (draft) => ({ ...draft, photo: { ...draft.photo, photoKey } }));
    },
    suggestionReceived(state, { payload }: PayloadAction<{ id: string; suggestion: PieceSuggestion }>) {
      updateDrafts(state, [payload.id], (draft) => applySuggestion(draft, payload.suggestion));
    },
    draftsCategorized(state, { payload }: PayloadAction<{ ids: string[]; category: Category }>) {
      updateDrafts(state, payload.ids, (draft) => categorizeDraft(draft, payload.category));
    },
    draftsEdited(state, { payload }: PayloadAction<{ ids: string[]; edit: DraftEdit }>) {
      updateDrafts(state, payload.ids, (draft) => editDraft(draft, payload.edit));
    },
    draftsRemoved: (state, { payload: ids }: PayloadAction<string[]>) => removeDrafts(state, ids),
  },
  extraReducers: (builder) =>
    builder
      // A draft leaves in the stored write that queues its piece, so an interrupted save neither loses nor repeats it.
      .addCase(mutationsEnqueued, (state, { payload: mutations }) => {
        const recordIds = mutations.map(({ recordId }) => recordId);
        removeDrafts(state, recordIds);
      })
      // Restored progress belongs to an import that stopped with the previous process or session.
      .addCase(sessionStarted, (state) => {
        if (!state.importProgress) return;
        const { completedCount, totalCount } = state.importProgress;
        state.importProgress = null;
        state.importFailures.push({
          id: `after-${state.importFailures.at(-1)?.id ?? 'start'}`,
          message: `Hemlore closed after ${completedCount} of ${formatCount(totalCount, 'photo')}. Choose the rest again.`,
        });
      }),
});

export const {
  importStarted,
  draftImported,
  importFailed,
  importFailureDismissed,
  draftPhotoUploaded,
  suggestionReceived,
  draftsCategorized,
  draftsEdited,
  draftsRemoved,
} = bulkAddSlice.actions;
