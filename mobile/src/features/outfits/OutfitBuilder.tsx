import { MAX_OCCASION_LENGTH, MAX_OUTFIT_NAME_LENGTH, OCCASION_PRESETS } from '@hemlore/contract';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { OutfitCollage } from '../../../components/OutfitCollage';
import { Button } from '../../../components/ui/Button';
import { Chip } from '../../../components/ui/Chip';
import { ChipRow } from '../../../components/ui/ChipRow';
import { FormScreen } from '../../../components/ui/FormScreen';
import { FormTextField } from '../../../components/ui/FormTextField';
import type { ClosetOutfit } from '../../sync/closetTypes';
import { OutfitPiecePicker } from './OutfitPiecePicker';
import { isOutfitComplete } from './outfitRules';
import { OutfitVisibility } from './OutfitVisibility';
import { useOutfitForm } from './useOutfitForm';

interface OutfitBuilderProps {
  /** Without it, the builder creates an outfit. */
  outfit?: ClosetOutfit;
  initialPieceId?: string;
}

export function OutfitBuilder({ outfit, initialPieceId }: OutfitBuilderProps) {
  const { control, pieces, setPieceIds, submitForm } = useOutfitForm(outfit, initialPieceId);
  const { value: occasion, onChange: setOccasion } = useController({ control, name: 'occasion' }).field;
  const { value: visibility, onChange: setVisibility } = useController({ control, name: 'visibility' }).field;
  const [isPickerVisible, setIsPickerVisible] = useState(!isOutfitComplete(pieces));
  const title = outfit ? 'Edit outfit' : 'New outfit';

  if (isPickerVisible || !isOutfitComplete(pieces)) {
    return (
      <OutfitPiecePicker
        title={title}
        pieces={pieces}
        onChange={setPieceIds}
        onConfirm={() => setIsPickerVisible(false)}
      />
    );
  }
  return (
    <FormScreen title={title} footer={<Button label="Save outfit" size="large" onPress={submitForm} />}>
      <OutfitCollage pieces={pieces} />
      <Button
        label="Change pieces"
        icon="swap-horizontal"
        variant="recessed"
        onPress={() => setIsPickerVisible(true)}
      />
      <FormTextField
        control={control}
        name="name"
        label="Name"
        maxCharacterCount={MAX_OUTFIT_NAME_LENGTH}
        selectTextOnFocus={!outfit}
      />
      <FormTextField
        control={control}
        name="occasion"
        label="Occasion"
        placeholder="Optional"
        maxCharacterCount={MAX_OCCASION_LENGTH}
      />
      <ChipRow>
        {OCCASION_PRESETS.map((preset) => (
          <Chip
            key={preset}
            label={preset}
            isSelected={preset === occasion}
            onPress={() => setOccasion(preset === occasion ? '' : preset)}
          />
        ))}
      </ChipRow>
      <OutfitVisibility visibility={visibility} pieces={pieces} onChange={setVisibility} />
    </FormScreen>
  );
}
