import { MAX_TAG_COUNT, normalizeTag } from '@hemlore/contract';
import { useState } from 'react';
import { View } from 'react-native';
import { Chip } from '../../../components/ui/Chip';
import { Field, type FieldProps } from '../../../components/ui/Field';
import { InputBox, type InputBoxProps } from '../../../components/ui/InputBox';
import { layout } from '../../styles/layout';
import { matchSuggestions } from './matchSuggestions';
import { SuggestionChips } from './SuggestionChips';

/** Commas in any script, semicolons, line breaks, and the space between two hashtags. */
const TAG_SEPARATOR_PATTERN = /[,，、،;\n]|\s(?=#)/;

interface TagInputProps extends Pick<FieldProps, 'error' | 'isSuggested'>, Pick<InputBoxProps, 'ref'> {
  label?: string;
  /** Text that is still in the field is the last item, as typed. Parse the list with the contract's schema to save it. */
  tags: readonly string[];
  knownTags: readonly string[];
  onChange: (tags: string[]) => void;
}

export function TagInput({ label = 'Tags', tags, knownTags, onChange, error, isSuggested, ref }: TagInputProps) {
  const [typedText, setTypedText] = useState('');
  const hasPendingText = typedText !== '' && tags[tags.length - 1] === typedText;
  const pendingText = hasPendingText ? typedText : '';
  const committedTags = hasPendingText ? tags.slice(0, -1) : tags;
  const unusedTags =
    committedTags.length < MAX_TAG_COUNT ? knownTags.filter((tag) => !committedTags.includes(tag)) : [];

  function updateTags(nextTags: readonly string[], nextText: string) {
    setTypedText(nextText);
    onChange([...new Set(nextTags.map(normalizeTag)), nextText].filter((tag) => tag !== ''));
  }

  function splitText(text: string) {
    const parts = text.split(TAG_SEPARATOR_PATTERN);
    const remainder = parts.pop() ?? '';
    updateTags([...committedTags, ...parts], remainder.trimStart());
  }

  function removeTag(removedTag: string) {
    const remainingTags = committedTags.filter((tag) => tag !== removedTag);
    updateTags(remainingTags, pendingText);
  }

  return (
    <Field role="none" label={label} error={error} isSuggested={isSuggested}>
      {committedTags.length > 0 && (
        <View style={layout.wrap}>
          {committedTags.map((tag) => (
            <Chip
              key={tag}
              label={tag}
              aria-label={`Remove tag ${tag}`}
              trailingIcon="close"
              onPress={() => removeTag(tag)}
            />
          ))}
        </View>
      )}
      <InputBox
        ref={ref}
        aria-label={label}
        accessibilityHint={error}
        isInvalid={error !== undefined}
        placeholder="Separate tags with commas"
        value={pendingText}
        onChangeText={splitText}
        onSubmitEditing={() => updateTags(tags, '')}
        // react-native-web does not implement `submitBehavior`.
        blurOnSubmit={!hasPendingText}
        autoCapitalize="none"
        returnKeyType="done"
      />
      <SuggestionChips
        icon="add"
        suggestions={matchSuggestions(unusedTags, pendingText)}
        onSelect={(tag) => updateTags([...committedTags, tag], '')}
      />
    </Field>
  );
}
