import { TagInput } from './TagInput';
import { useFormField } from './useFormField';

export function TagsField({ knownTags }: { knownTags: readonly string[] }) {
  const { value, registerFocusTarget, ...fieldProps } = useFormField('tags');
  return <TagInput {...fieldProps} ref={registerFocusTarget} tags={value} knownTags={knownTags} />;
}
