import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useClosetVocabulary } from '../closet/useClosetVocabulary';
import { GarmentTextField } from './GarmentTextField';
import { matchSuggestions } from './matchSuggestions';
import type { PieceFormValues } from './pieceFormValues';

type MakerFieldName = 'brand' | 'designer';

/** A brand or designer field that suggests the names already in the user's closet. */
export function ClosetMakerField({ name, adjacentField }: { name: MakerFieldName; adjacentField?: ReactNode }) {
  const knownNames = useClosetVocabulary()[`${name}s`];
  const text = useWatch<PieceFormValues, MakerFieldName>({ name }) ?? '';
  return (
    <GarmentTextField name={name} suggestions={matchSuggestions(knownNames, text)} adjacentField={adjacentField} />
  );
}
