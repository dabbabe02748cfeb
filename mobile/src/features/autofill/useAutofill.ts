import type { PieceSuggestion } from '@hemlore/contract';
import { useEffect, useRef, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { shallowEqual } from 'react-redux';
import type { LocalPhoto } from '../../platform/platformServices';
import type { FormPhoto } from '../pieceForm/garmentFormValues';
import type { PieceFormValues } from '../pieceForm/pieceFormValues';
import {
  selectApplicableSuggestions,
  SUGGESTED_FIELD_NAMES,
  type SuggestedValues,
} from './selectApplicableSuggestions';
import { usePieceSuggester } from './usePieceSuggester';

export type AutofillStatus = 'idle' | 'pending' | 'applied' | 'unchanged' | 'unrecognized' | 'failed';

const BLANK_VALUES = { name: '', category: undefined, brand: '', colours: [], tags: [], season: [] };

function resolvePhoto(photo: FormPhoto | undefined, storedPhotoKey?: string | null): LocalPhoto | undefined {
  if (!photo || 'localPhoto' in photo) return photo?.localPhoto;
  return storedPhotoKey
    ? { uri: photo.storedPhoto.photoUrl, mimeType: 'image/jpeg', photoKey: storedPhotoKey }
    : undefined;
}

/** Fills the blank fields of the enclosing garment form from its photo. It never submits the form. */
export function useAutofill(storedPhotoKey?: string | null) {
  const form = useFormContext<Partial<PieceFormValues>>();
  const photo = resolvePhoto(useWatch({ control: form.control, name: 'photo' }), storedPhotoKey);
  const suggestPieceDetails = usePieceSuggester();
  const [suggestedValues, setSuggestedValues] = useState<SuggestedValues>({});
  const [status, setStatus] = useState<AutofillStatus>('idle');
  const abortControllerRef = useRef<AbortController>(undefined);
  const photoUri = photo?.uri;
  useEffect(() => () => abortControllerRef.current?.abort(), [photoUri]);

  /** Reads the form when the reply arrives, so text typed during the request is kept. */
  function applySuggestion(suggestion: PieceSuggestion): AutofillStatus {
    if (suggestion.category === null) return 'unrecognized';
    const values = form.getValues();
    const uneditedNames = SUGGESTED_FIELD_NAMES.filter(
      (name) => name in suggestedValues && shallowEqual(suggestedValues[name], values[name]),
    );
    const clearedValues = Object.fromEntries(uneditedNames.map((name) => [name, BLANK_VALUES[name]]));
    const changes = selectApplicableSuggestions({ ...values, ...clearedValues }, suggestion);
    for (const name of SUGGESTED_FIELD_NAMES.filter((name) => name in changes || name in clearedValues)) {
      const options = { shouldDirty: true, shouldValidate: name in changes };
      form.setValue(name, changes[name] ?? BLANK_VALUES[name], options);
    }
    setSuggestedValues(changes);
    return Object.keys(changes).length > 0 ? 'applied' : 'unchanged';
  }

  async function requestSuggestion(requestPhoto: LocalPhoto, signal: AbortSignal): Promise<AutofillStatus> {
    const storePhotoKey = (photoKey: string) => {
      if (!signal.aborted) form.setValue('photo', { localPhoto: { ...requestPhoto, photoKey } });
    };
    try {
      const suggestion = await suggestPieceDetails(requestPhoto, signal, storePhotoKey);
      return signal.aborted ? 'idle' : applySuggestion(suggestion);
    } catch {
      return 'failed';
    }
  }

  function startAutofill(): void {
    if (!photo) return;
    abortControllerRef.current?.abort();
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    signal.addEventListener('abort', () => setStatus('idle'));
    setStatus('pending');
    requestSuggestion(photo, signal).then((finalStatus) => {
      if (!signal.aborted) setStatus(finalStatus);
    });
  }

  return { isAvailable: photo !== undefined, status, suggestedValues, startAutofill };
}
