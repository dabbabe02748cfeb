import { router } from 'expo-router';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { Button } from '../../../components/ui/Button';
import { Deferred } from '../../../components/ui/Deferred';
import type { ClosetPiece } from '../../sync/closetTypes';
import { AutofillFields } from '../autofill/AutofillFields';
import { useClosetVocabulary } from '../closet/useClosetVocabulary';
import { CategoryField, ColoursField, SeasonField } from './ChoiceFields';
import { ClosetMakerField } from './ClosetMakerField';
import { GarmentFormScreen } from './GarmentFormScreen';
import { GarmentTextField } from './GarmentTextField';
import { MoreDetails } from './MoreDetails';
import { PieceToggles } from './PieceToggles';
import { TagsField } from './TagsField';
import { usePieceForm } from './usePieceForm';

function ClosetTagsField() {
  return <TagsField knownTags={useClosetVocabulary().tags} />;
}

/** Add Piece, or Edit Piece when `piece` is given. */
export function PieceForm({ piece }: { piece?: ClosetPiece }) {
  const { form, submitForm } = usePieceForm(piece);
  const [isPreparingPhoto, setIsPreparingPhoto] = useState(false);

  const bulkAddButton = (
    <Button
      label="Bulk add"
      icon="images-outline"
      variant="tonal"
      size="small"
      onPress={() => router.replace('/pieces/bulk-add')}
    />
  );

  return (
    <FormProvider {...form}>
      <GarmentFormScreen
        title={piece ? 'Edit piece' : 'Add piece'}
        actions={!piece && bulkAddButton}
        error={form.formState.errors.root?.message}
        footer={<Button label="Save" size="large" disabled={isPreparingPhoto} onPress={submitForm} />}
      >
        <AutofillFields storedPhotoKey={piece?.photoKey} onPreparingChange={setIsPreparingPhoto}>
          <GarmentTextField name="name" />
          <CategoryField />
          <ColoursField />
          <ClosetMakerField name="brand" adjacentField={<GarmentTextField name="size" />} />
          <Deferred>
            <SeasonField />
            <ClosetTagsField />
          </Deferred>
        </AutofillFields>
        <Deferred>
          <PieceToggles piece={piece} />
          <MoreDetails />
        </Deferred>
      </GarmentFormScreen>
    </FormProvider>
  );
}
