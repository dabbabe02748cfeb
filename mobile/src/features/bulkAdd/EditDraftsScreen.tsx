import { VISIBILITIES } from '@hemlore/contract';
import { Redirect } from 'expo-router';
import { FormProvider, useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { ChoiceChips } from '../../../components/ui/ChoiceChips';
import { Field } from '../../../components/ui/Field';
import { FormScreen } from '../../../components/ui/FormScreen';
import { Photo } from '../../../components/ui/Photo';
import { VISIBILITY_LABELS } from '../../format/labels';
import { useAppSelector } from '../../store/hooks';
import { BORDER_WIDTH, PHOTO_ASPECT_RATIO, spacing } from '../../styles/tokens';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { VISIBILITY_DETAILS } from '../closet/fieldDescriptions';
import { RotationToggle } from '../closet/FieldToggles';
import { useClosetVocabulary } from '../closet/useClosetVocabulary';
import { CategoryField, ColoursField, SeasonField } from '../pieceForm/ChoiceFields';
import { ClosetMakerField } from '../pieceForm/ClosetMakerField';
import { GarmentTextField } from '../pieceForm/GarmentTextField';
import { SuggestedValuesContext } from '../pieceForm/SuggestedValuesContext';
import { TagsField } from '../pieceForm/TagsField';
import { getDefaultName, type PieceDraft } from './draftRules';
import { useDraftForm } from './useDraftForm';

const MAX_PREVIEW_COUNT = 5;

function DraftForm({ drafts }: { drafts: PieceDraft[] }) {
  const styles = useStyles();
  const vocabulary = useClosetVocabulary();
  const { form, submitForm } = useDraftForm(drafts);
  const { control } = form;
  const [category, colours] = useWatch({ control, name: ['category', 'colours'] });
  const { value: visibility, onChange: setVisibility } = useController({ control, name: 'visibility' }).field;
  const { value: inRotation, onChange: setInRotation } = useController({ control, name: 'inRotation' }).field;
  const singleDraft = drafts.length === 1 ? drafts[0] : undefined;

  return (
    <FormProvider {...form}>
      <FormScreen
        title={singleDraft ? 'Edit draft' : `Edit ${drafts.length} drafts`}
        subtitle={singleDraft ? undefined : 'Only what you change is applied'}
        error={form.formState.errors.root?.message}
        footer={
          <Button label={singleDraft ? 'Done' : `Apply to ${drafts.length} drafts`} size="large" onPress={submitForm} />
        }
      >
        <View style={styles.previews}>
          {drafts.slice(0, MAX_PREVIEW_COUNT).map(({ id, photo }) => (
            <Photo key={id} url={photo.uri} style={[styles.preview, singleDraft && styles.singlePreview]} />
          ))}
        </View>
        <SuggestedValuesContext value={singleDraft?.suggestedValues ?? {}}>
          {singleDraft && <GarmentTextField name="name" placeholder={getDefaultName({ category, colours })} />}
          <CategoryField />
          <ColoursField />
          <ClosetMakerField name="brand" adjacentField={<GarmentTextField name="size" />} />
          <SeasonField />
          <TagsField knownTags={vocabulary.tags} />
        </SuggestedValuesContext>
        <Field
          label="Visibility"
          role="radiogroup"
          hint={visibility ? `${VISIBILITY_DETAILS[visibility].description}.` : 'Some are public and some are private.'}
        >
          <ChoiceChips
            options={VISIBILITIES}
            labels={VISIBILITY_LABELS}
            selected={visibility}
            onToggle={setVisibility}
          />
        </Field>
        <RotationToggle inRotation={inRotation} lifecycleStatus="active" onChange={setInRotation} />
      </FormScreen>
    </FormProvider>
  );
}

/** Without `draftIds`, it edits every draft. */
export function EditDraftsScreen({ draftIds }: { draftIds?: string[] }) {
  const drafts = useAppSelector((state) => state.bulkAdd.drafts).filter(({ id }) => draftIds?.includes(id) ?? true);
  return drafts.length > 0 ? <DraftForm drafts={drafts} /> : <Redirect href="/pieces/bulk-add" />;
}

const useStyles = createThemedStyles(({ colours, radii }) => ({
  previews: { flexDirection: 'row', justifyContent: 'center' },
  preview: {
    width: 68,
    aspectRatio: PHOTO_ASPECT_RATIO,
    marginHorizontal: -spacing.sm,
    borderRadius: radii.md,
    borderWidth: BORDER_WIDTH,
    borderColor: colours.surface,
  },
  singlePreview: { width: 168, borderRadius: radii.lg },
}));
