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

interface VisibilityToggleProps extends Pick<PieceFields, 'visibility' | 'lifecycleStatus'> {
  onChange: (visibility: Visibility) => void;
}

export function VisibilityToggle({ visibility, lifecycleStatus, onChange }: VisibilityToggleProps) {
  const isPublic = visibility === 'public';
  const { icon, description } = VISIBILITY_DETAILS[visibility];
  return (
    <Toggle
      icon={icon}
      label="Public"
      description={isPublic && lifecycleStatus === 'retired' ? 'Off your profile while retired' : description}
      value={isPublic}
      onValueChange={(value) => onChange(value ? 'public' : 'private')}
    />
  );
}
