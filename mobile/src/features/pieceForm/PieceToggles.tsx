import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { ListRow } from '../../../components/ui/ListRow';
import { Notice } from '../../../components/ui/Notice';
import { Toggle } from '../../../components/ui/Toggle';
import type { ClosetPiece } from '../../sync/closetTypes';
import { PieceVisibilityToggle, RotationToggle } from '../closet/FieldToggles';
import { useScrollOnFocus } from './GarmentFormScreen';
import type { PieceFormValues } from './pieceFormValues';
import { useFormField } from './useFormField';

function RotationField() {
  const { value, onChange, error, registerFocusTarget } = useFormField('inRotation');
  const viewRef = useScrollOnFocus(registerFocusTarget);
  const lifecycleStatus = useWatch<PieceFormValues, 'lifecycleStatus'>({ name: 'lifecycleStatus' });
  return (
    <View ref={viewRef} collapsable={false}>
      <RotationToggle inRotation={value} lifecycleStatus={lifecycleStatus} onChange={onChange} />
      {error !== undefined && <Notice tone="error" message={error} />}
    </View>
  );
}

function VisibilityField() {
  const { value, onChange } = useFormField('visibility');
  const lifecycleStatus = useWatch<PieceFormValues, 'lifecycleStatus'>({ name: 'lifecycleStatus' });
  return <PieceVisibilityToggle visibility={value} lifecycleStatus={lifecycleStatus} onChange={onChange} />;
}

function ContributionField({ piece }: { piece?: ClosetPiece }) {
  const { value, onChange } = useFormField('shouldContribute');
  if (piece?.archiveEntryId || piece?.isContributionQueued) {
    return (
      <ListRow
        icon="library"
        title="Contributed to the archive"
        subtitle="The entry is a copy, so changes here don’t alter it"
      />
    );
  }
  return (
    <Toggle
      icon="library-outline"
      label="Contribute to archive"
      description="Needs a brand. The photo becomes public, even if this piece is private."
      value={value}
      onValueChange={onChange}
    />
  );
}

export function PieceToggles({ piece }: { piece?: ClosetPiece }) {
  return (
    <View>
      <RotationField />
      <VisibilityField />
      <ContributionField piece={piece} />
    </View>
  );
}
