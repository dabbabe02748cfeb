import { Chip } from '../../../components/ui/Chip';
import { ChipRow } from '../../../components/ui/ChipRow';

const LETTERS = Array.from('ABCDEFGHIJKLMNOPQRSTUVWXYZ');

interface LetterChipsProps {
  value: string | undefined;
  onChange: (letter: string | undefined) => void;
}

/** Chooses the letter at which an A–Z index starts. */
export function LetterChips({ value, onChange }: LetterChipsProps) {
  return (
    <ChipRow initialCount={8}>
      {LETTERS.map((letter) => (
        <Chip
          key={letter}
          label={letter}
          aria-label={`Start at ${letter}`}
          isSelected={letter === value}
          onPress={() => onChange(letter === value ? undefined : letter)}
        />
      ))}
    </ChipRow>
  );
}
