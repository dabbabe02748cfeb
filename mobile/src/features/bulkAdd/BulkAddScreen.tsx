import { MAX_BULK_PHOTO_COUNT } from '@hemlore/contract';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RecyclingList } from '../../../components/RecyclingList';
import { Button } from '../../../components/ui/Button';
import { IconButton } from '../../../components/ui/IconButton';
import { Notice } from '../../../components/ui/Notice';
import { Screen } from '../../../components/ui/Screen';
import { ScreenFooter } from '../../../components/ui/ScreenFooter';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { toggleItem } from '../../collections/toggleItem';
import { formatCount } from '../../format/numbers';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { PhotoErrorNotice } from '../photoPicker/PhotoErrorNotice';
import { PHOTO_SOURCES } from '../photoPicker/photoSources';
import { BulkAddEmptyState } from './BulkAddEmptyState';
import { importFailureDismissed, type ImportFailure } from './bulkAddSlice';
import { DraftRow } from './DraftRow';
import type { PieceDraft } from './draftRules';
import { DraftToolbar } from './DraftToolbar';
import { openDraftEditor } from './openDraftEditor';
import { SaveDraftsButton } from './SaveDraftsButton';
import { useDraftAutofill } from './useDraftAutofill';
import { usePhotoImport } from './usePhotoImport';
import { useRemoveDrafts } from './useRemoveDrafts';

type ListItem = ImportFailure | PieceDraft;

export function BulkAddScreen() {
  const dispatch = useAppDispatch();
  const { drafts, importFailures, importProgress } = useAppSelector((state) => state.bulkAdd);
  const { addPhotos, pickerError } = usePhotoImport();
  const autofill = useDraftAutofill();
  const removeDrafts = useRemoveDrafts();
  const isImporting = importProgress !== null;
  const hasBatch = drafts.length > 0 || isImporting;
  const canAddPhotos = !isImporting && drafts.length < MAX_BULK_PHOTO_COUNT;

  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const selectedDrafts = drafts.filter(({ id }) => selectedIds.includes(id));
  const isSelecting = selectedDrafts.length > 0;
  const toggleSelection = useCallback((id: string) => setSelectedIds((current) => toggleItem(current, id)), []);

  const listRef = useRef<FlashListRef<ListItem>>(null);
  const items = useMemo(() => [...importFailures, ...drafts], [importFailures, drafts]);

  function scrollToDraft(draftId: string) {
    void listRef.current?.scrollToIndex({ index: items.findIndex(({ id }) => id === draftId) });
  }

  const renderItem = (item: ListItem) =>
    'message' in item ? (
      <Notice
        tone="error"
        message={item.message}
        action={{ label: 'Dismiss', onPress: () => dispatch(importFailureDismissed(item.id)) }}
      />
    ) : (
      <DraftRow
        draft={item}
        position={drafts.indexOf(item) + 1}
        isSelected={selectedIds.includes(item.id)}
        onToggleSelection={toggleSelection}
      />
    );
  const emptyState = !hasBatch && <BulkAddEmptyState onSelectSource={addPhotos} />;

  return (
    <Screen>
      {isSelecting ? (
        <ScreenHeader
          title={`${selectedDrafts.length} selected`}
          leading="close"
          onLeadingPress={() => setSelectedIds([])}
          actions={
            <Button
              label="All"
              aria-label="Select all"
              variant="tonal"
              onPress={() => setSelectedIds(drafts.map(({ id }) => id))}
            />
          }
        />
      ) : (
        <ScreenHeader
          title="Bulk add"
          subtitle={hasBatch ? formatCount(drafts.length, 'draft') : undefined}
          actions={
            hasBatch &&
            PHOTO_SOURCES.map(({ source, label, icon }) => (
              <IconButton
                key={source}
                icon={icon}
                label={label}
                disabled={!canAddPhotos}
                onPress={() => addPhotos(source)}
              />
            ))
          }
        />
      )}
      <View style={styles.toolbar}>
        {hasBatch && <DraftToolbar drafts={drafts} importProgress={importProgress} autofill={autofill} />}
        <PhotoErrorNotice error={pickerError} />
      </View>
      <RecyclingList
        ref={listRef}
        items={items}
        renderItem={renderItem}
        getItemType={(item) => ('message' in item ? 'failure' : 'draft')}
        gap={spacing.sm}
        empty={emptyState}
        footer={items.length > 0 && emptyState}
      />
      {hasBatch && (
        <ScreenFooter>
          {isSelecting ? (
            <View style={layout.row}>
              <IconButton
                icon="trash-outline"
                label="Discard selected"
                colour="error"
                onPress={() => removeDrafts(selectedDrafts)}
              />
              <Button
                label={`Edit ${formatCount(selectedDrafts.length, 'draft')}`}
                size="large"
                style={layout.fill}
                onPress={() => {
                  openDraftEditor(selectedIds);
                  setSelectedIds([]);
                }}
              />
            </View>
          ) : (
            <SaveDraftsButton
              drafts={drafts}
              disabled={isImporting || autofill.progress !== null}
              onShowDraft={scrollToDraft}
            />
          )}
        </ScreenFooter>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ toolbar: { ...layout.column, gap: spacing.sm, paddingBottom: spacing.md } });
