import { router } from 'expo-router';

/** An empty `draftIds` edits every draft. */
export function openDraftEditor(draftIds: readonly string[]): void {
  router.push({
    pathname: '/pieces/bulk-add/edit',
    params: draftIds.length > 0 ? { draftIds: draftIds.join(',') } : {},
  });
}
