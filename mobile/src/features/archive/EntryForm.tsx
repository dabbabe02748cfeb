import type { MakerKind } from '@hemlore/contract';
import { useState } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { Button } from '../../../components/ui/Button';
import { AutofillFields } from '../autofill/AutofillFields';
import { CategoryField, ColoursField } from '../pieceForm/ChoiceFields';
import { GarmentFormScreen } from '../pieceForm/GarmentFormScreen';
import type { GarmentFormValues } from '../pieceForm/garmentFormValues';
import { GarmentTextField } from '../pieceForm/GarmentTextField';
import { TagsField } from '../pieceForm/TagsField';
import { useArchiveFacets } from './archiveQueries';
import { useEntryForm, type EntryFormOptions } from './useEntryForm';
import { useMakerSuggestions } from './useMakerSuggestions';

function ArchiveMakerField({ kind, placeholder }: { kind: MakerKind; placeholder: string }) {
  const text = useWatch<GarmentFormValues, MakerKind>({ name: kind }) ?? '';
  const names = useMakerSuggestions(kind, text).map(({ name }) => name);
  return <GarmentTextField name={kind} placeholder={placeholder} suggestions={names.filter((name) => name !== text)} />;
}

/** Contribute Entry, or Edit Entry when `entry` is given. */
export function EntryForm(options: EntryFormOptions) {
  const { form, submitForm } = useEntryForm(options);
  const { data: facets } = useArchiveFacets();
  const [isPreparingPhoto, setIsPreparingPhoto] = useState(false);
  const isEditing = options.entry !== undefined;

  return (
    <FormProvider {...form}>
      <GarmentFormScreen
        title={isEditing ? 'Edit entry' : 'Contribute entry'}
        subtitle="Every member can see it, photo included"
        error={form.formState.errors.root?.message}
        footer={
          <Button
            label={isEditing ? 'Save' : 'Publish'}
            size="large"
            disabled={isPreparingPhoto}
            onPress={submitForm}
          />
        }
      >
        <AutofillFields onPreparingChange={setIsPreparingPhoto}>
          <GarmentTextField name="name" placeholder="Such as silk slip dress" />
          <ArchiveMakerField kind="brand" placeholder="The name on the label" />
          <ArchiveMakerField kind="designer" placeholder="If you know" />
          <GarmentTextField name="yearOrSeason" />
          <CategoryField />
          <ColoursField />
          <TagsField knownTags={facets?.tag.map(({ value }) => value) ?? []} />
        </AutofillFields>
      </GarmentFormScreen>
    </FormProvider>
  );
}
