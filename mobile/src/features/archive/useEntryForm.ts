import { archiveEntryFieldsSchema, endpoints, type ArchiveEntry, type MakerKind } from '@hemlore/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import type { z } from 'zod';
import { useToast } from '../../../components/ui/ToastProvider';
import { getErrorMessage } from '../../api/errorMessages';
import { useApi } from '../../api/useApi';
import { pickChangedFields } from '../../collections/pickChangedFields';
import { useUnsavedChangesGuard } from '../../navigation/useUnsavedChangesGuard';
import { usePlatformServices } from '../../platform/usePlatformServices';
import { queryKeys } from '../../query/queryKeys';
import { createGarmentFormValues, garmentFormSchema } from '../pieceForm/garmentFormValues';

const entryFormSchema = garmentFormSchema.extend({ brand: archiveEntryFieldsSchema.shape.brand });

export interface EntryFormOptions {
  /** The entry to edit; without it, the form publishes a new one. */
  entry?: ArchiveEntry;
  initialMakers?: Record<MakerKind, string>;
}

export function useEntryForm({ entry, initialMakers }: EntryFormOptions) {
  const api = useApi();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const { createUuid } = usePlatformServices();
  const [initialEntry] = useState(entry);
  // One id per form, so that a retry after a lost response cannot publish a second entry.
  const [id] = useState(() => entry?.id ?? createUuid());
  const [hasFailedAttempt, setHasFailedAttempt] = useState(false);
  const form = useForm({
    resolver: zodResolver(entryFormSchema),
    defaultValues: { ...createGarmentFormValues(entry), ...initialMakers },
  });
  const leaveScreen = useUnsavedChangesGuard(form.formState.isDirty);

  async function saveEntry({ photo, ...fields }: z.output<typeof entryFormSchema>): Promise<ArchiveEntry> {
    const photoKey = 'localPhoto' in photo ? (await api.uploadPhoto(photo.localPhoto)).photoKey : undefined;
    if (!initialEntry && photoKey) {
      const createdEntry = await api.request(endpoints.createArchiveEntry, { body: { ...fields, id, photoKey } });
      // A failed attempt may have created the entry with the values that the form held then.
      if (!hasFailedAttempt) return createdEntry;
    }
    const body = { ...pickChangedFields(initialEntry ?? {}, fields), photoKey };
    return api.request(endpoints.updateArchiveEntry, { params: { id }, body });
  }

  const submitForm = form.handleSubmit(async (values) => {
    try {
      queryClient.setQueryData(queryKeys.archiveEntry(id), await saveEntry(values));
    } catch (error) {
      setHasFailedAttempt(true);
      form.setError('root', { message: getErrorMessage(error) });
      return;
    }
    void queryClient.invalidateQueries({ queryKey: queryKeys.community });
    showToast({ message: initialEntry ? 'Changes saved.' : 'Published to the archive.' });
    leaveScreen(initialEntry ? undefined : () => router.replace(`/entries/${id}`));
  });

  return { form, submitForm };
}
