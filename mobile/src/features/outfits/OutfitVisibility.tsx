import type { Visibility } from '@hemlore/contract';
import { View } from 'react-native';
import { Notice } from '../../../components/ui/Notice';
import type { ClosetPiece } from '../../sync/closetTypes';
import { VisibilityToggle } from '../closet/FieldToggles';
import { describePieces, usePieceEdits } from '../closet/usePieceEdits';
import { findVisibilityRestriction, isOutfitComplete } from './outfitRules';

const REASON_LABELS = { hidden: 'hidden by a moderator', retired: 'retired', private: 'private' };

function RestrictionNotice({ reason, pieces }: NonNullable<ReturnType<typeof findVisibilityRestriction>>) {
  const { editPieces } = usePieceEdits();
  const isSingular = pieces.length === 1;
  const names = pieces.map(({ name }) => `“${name}”`);
  const subject = isSingular ? `${names[0]} is` : `${names.slice(0, -1).join(', ')} and ${names.at(-1)} are`;
  const publishAction = {
    label: isSingular ? 'Make it public' : 'Make them public',
    onPress: () => editPieces(pieces, () => ({ visibility: 'public' }), `${describePieces(pieces)} made public.`),
  };
  return (
    <Notice
      tone="hidden"
      message={`No one else can see this outfit while ${subject} ${REASON_LABELS[reason]}.`}
      action={reason === 'private' ? publishAction : undefined}
    />
  );
}

interface OutfitVisibilityProps {
  visibility: Visibility;
  pieces: readonly ClosetPiece[];
  onChange: (visibility: Visibility) => void;
}

export function OutfitVisibility({ visibility, pieces, onChange }: OutfitVisibilityProps) {
  const restriction = findVisibilityRestriction(pieces);
  const isRestricted = restriction !== undefined || !isOutfitComplete(pieces);
  return (
    <View>
      <VisibilityToggle
        visibility={visibility}
        restrictionNote={isRestricted ? 'Not on your profile yet' : undefined}
        onChange={onChange}
      />
      {visibility === 'public' && restriction && <RestrictionNotice {...restriction} />}
    </View>
  );
}
