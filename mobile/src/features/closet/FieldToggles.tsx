import { MAX_ROTATION_SIZE, type PieceFields, type Visibility } from '@hemlore/contract';
import { Toggle } from '../../../components/ui/Toggle';
import { useRotation } from '../../sync/useCloset';
import { INACTIVE_ROTATION_MESSAGE, VISIBILITY_DETAILS } from './fieldDescriptions';

interface RotationToggleProps extends Pick<PieceFields, 'inRotation' | 'lifecycleStatus'> {
  onChange: (inRotation: boolean) => void;
}

export function RotationToggle({ inRotation, lifecycleStatus, onChange }: RotationToggleProps) {
  const rotationSize = useRotation().length;
  const isActive = lifecycleStatus === 'active';
  return (
    <Toggle
      icon="repeat"
      label="In rotation"
      description={isActive ? `${rotationSize} of ${MAX_ROTATION_SIZE}` : INACTIVE_ROTATION_MESSAGE}
      value={inRotation && isActive}
      disabled={!isActive}
      onValueChange={onChange}
    />
  );
}

interface VisibilityToggleProps {
  visibility: Visibility;
  /** Replaces the description of a public record that other members cannot see. */
  restrictionNote?: string;
  onChange: (visibility: Visibility) => void;
}

export function VisibilityToggle({ visibility, restrictionNote, onChange }: VisibilityToggleProps) {
  const isPublic = visibility === 'public';
  const { icon, description } = VISIBILITY_DETAILS[visibility];
  return (
    <Toggle
      icon={icon}
      label="Public"
      description={isPublic ? (restrictionNote ?? description) : 'Off, so only you can see it'}
      value={isPublic}
      onValueChange={(value) => onChange(value ? 'public' : 'private')}
    />
  );
}

type PieceVisibilityToggleProps = Omit<VisibilityToggleProps, 'restrictionNote'> & Pick<PieceFields, 'lifecycleStatus'>;

export function PieceVisibilityToggle({ lifecycleStatus, ...toggleProps }: PieceVisibilityToggleProps) {
  const restrictionNote = lifecycleStatus === 'retired' ? 'Off your profile while retired' : undefined;
  return <VisibilityToggle {...toggleProps} restrictionNote={restrictionNote} />;
}
