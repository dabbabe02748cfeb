import { MAX_OUTFIT_NAME_LENGTH, outfitFieldsSchema } from '@hemlore/contract';
import { useRef, useState } from 'react';
import { Button } from '../../../components/ui/Button';
import type { InputHandle } from '../../../components/ui/InputBox';
import { Sheet, type SheetVisibilityProps } from '../../../components/ui/Sheet';
import { TextField } from '../../../components/ui/TextField';
import { useRunAction } from '../../../components/ui/useRunAction';
import { pickChangedFields } from '../../collections/pickChangedFields';
import type { ClosetOutfit } from '../../sync/closetTypes';
import { useClosetActions } from '../../sync/useCloset';

interface RenameOutfitSheetProps extends SheetVisibilityProps {
  outfit: ClosetOutfit;
}

export function RenameOutfitSheet({ outfit, ...sheetProps }: RenameOutfitSheetProps) {
  const { updateOutfit } = useClosetActions();
  const runAction = useRunAction();
  const inputRef = useRef<InputHandle>(null);
  const [input, setInput] = useState<{ text: string; error?: string }>();
  const text = input?.text ?? outfit.name;

  async function submitName() {
    const { data: name, error } = outfitFieldsSchema.shape.name.safeParse(text);
    if (error) setInput({ text, error: error.issues[0]?.message });
    else if (await runAction(() => updateOutfit(outfit.id, pickChangedFields(outfit, { name })))) sheetProps.onClose();
  }

  return (
    <Sheet
      {...sheetProps}
      title="Rename outfit"
      onOpened={() => inputRef.current?.focus()}
      onClosed={() => setInput(undefined)}
      footer={<Button label="Save" size="large" onPress={submitName} />}
    >
      <TextField
        ref={inputRef}
        label="Name"
        value={text}
        error={input?.error}
        maxCharacterCount={MAX_OUTFIT_NAME_LENGTH}
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={(typedText) => setInput({ text: typedText })}
        onSubmitEditing={submitName}
      />
    </Sheet>
  );
}
