import { expect, test } from '@jest/globals';
import type { PieceSuggestion } from '@hemlore/contract';
import { bulkAddSlice, draftImported, importStarted } from '../../src/features/bulkAdd/bulkAddSlice';
import {
  applySuggestion,
  categorizeDraft,
  createDraft,
  editDraft,
  getCommonFields,
  getDraftName,
  hasSuggestedValues,
  listNewPieces,
  type DraftEdit,
} from '../../src/features/bulkAdd/draftRules';
import { sessionStarted } from '../../src/store/sessionSlice';
import { reduceState } from '../../src/store/store';
import { selectUnsentChangeCount } from '../../src/sync/syncStatus';

const SUGGESTION: PieceSuggestion = {
  name: 'Black blazer',
  category: 'outerwear',
  colours: ['black'],
  tags: ['blazer'],
  season: ['autumn'],
  brand: null,
};

const buildDraft = (edit: DraftEdit = {}) =>
  editDraft(createDraft('id', { uri: 'a.jpg', mimeType: 'image/jpeg' }), edit);

test.each<[DraftEdit, string]>([
  [{}, 'New piece'],
  [{ category: 'shoes' }, 'Shoes'],
  [{ category: 'dress', colours: ['navy', 'white'] }, 'Navy dress'],
  [{ category: 'other', colours: ['red'] }, 'Red piece'],
  [{ category: 'top', name: 'Breton' }, 'Breton'],
])('a draft with %j is named %s', (edit, expectedName) => {
  expect(getDraftName(buildDraft(edit))).toBe(expectedName);
});

test('a suggestion fills only blank fields and is marked', () => {
  const draft = applySuggestion(buildDraft({ name: 'Mine', colours: ['navy'] }), SUGGESTION);
  expect(draft.fields).toMatchObject({ name: 'Mine', colours: ['navy'], category: 'outerwear', tags: ['blazer'] });
  expect(hasSuggestedValues(draft)).toBe(true);
});

test('a category that contradicts the suggestion keeps only its colours, in either order', () => {
  const expectedFields = buildDraft({ category: 'dress', colours: ['black'] }).fields;
  expect(applySuggestion(categorizeDraft(buildDraft(), 'dress'), SUGGESTION).fields).toEqual(expectedFields);
  expect(categorizeDraft(applySuggestion(buildDraft(), SUGGESTION), 'dress').fields).toEqual(expectedFields);
});

test('correcting a category keeps an edited name', () => {
  const draft = editDraft(applySuggestion(buildDraft(), SUGGESTION), { name: 'Mine' });
  expect(categorizeDraft(draft, 'dress').fields.name).toBe('Mine');
});

test('a shared edit starts from the common values and keeps the differing ones', () => {
  const drafts = [
    buildDraft({ brand: 'Tern', size: 'S', addedTags: ['work', 'wool'] }),
    buildDraft({ brand: 'Tern', size: 'M', addedTags: ['work'] }),
  ];
  expect(getCommonFields(drafts.map(({ fields }) => fields))).toMatchObject({
    brand: 'Tern',
    size: null,
    tags: ['work'],
  });
  expect(drafts.map((draft) => editDraft(draft, { addedTags: ['gift'], removedTags: ['work'] }).fields)).toMatchObject([
    { size: 'S', tags: ['wool', 'gift'] },
    { size: 'M', tags: ['gift'] },
  ]);
});

test('only drafts with a category become pieces', () => {
  expect(listNewPieces([buildDraft(), buildDraft({ category: 'bag' })])).toMatchObject([{ id: 'id', name: 'Bag' }]);
});

test('an import that a restart interrupted keeps its drafts and reports the remainder', () => {
  const state = [importStarted(3), draftImported(buildDraft()), sessionStarted()].reduce(
    bulkAddSlice.reducer,
    bulkAddSlice.getInitialState(),
  );
  expect(state).toMatchObject({
    drafts: [{ id: 'id' }],
    importProgress: null,
    importFailures: [{ message: expect.stringContaining('after 1 of 3 photos') }],
  });
});

test('a draft counts as a change that signing out would lose', () => {
  expect(selectUnsentChangeCount(reduceState(undefined, draftImported(buildDraft())))).toBe(1);
});
