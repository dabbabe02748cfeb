import type { Visibility } from '@hemlore/contract';
import { View } from 'react-native';
import { Notice } from '../../../components/ui/Notice';
import { Toggle } from '../../../components/ui/Toggle';
import type { ClosetPiece } from '../../sync/closetTypes';
import { VISIBILITY_DETAILS } from '../closet/fieldDescriptions';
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
      tone="warning"
      icon="eye-off-outline"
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
  const { icon, description } = VISIBILITY_DETAILS[visibility];
  const isPublic = visibility === 'public';
  const restriction = findVisibilityRestriction(pieces);
  const isRestricted = restriction !== undefined || !isOutfitComplete(pieces);
  return (
    <View>
      <Toggle
        icon={icon}
        label="Public"
        description={isPublic && isRestricted ? 'Not on your profile yet' : description}
        value={isPublic}
        onValueChange={() => onChange(isPublic ? 'private' : 'public')}
      />
      {isPublic && restriction && <RestrictionNotice {...restriction} />}
    </View>
  );
}
