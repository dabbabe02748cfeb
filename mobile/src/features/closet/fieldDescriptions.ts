import type { LifecycleStatus, Visibility } from '@hemlore/contract';
import type { IconName } from '../../../components/ui/Icon';

interface ValueDetails {
  icon: IconName;
  description: string;
}

export const INACTIVE_ROTATION_MESSAGE = 'Only active pieces can be in rotation';

export const VISIBILITY_DETAILS: Record<Visibility, ValueDetails> = {
  public: { icon: 'earth', description: 'Shown on your profile' },
  private: { icon: 'lock-closed', description: 'Visible only to you' },
};

export const STATUS_DETAILS: Record<LifecycleStatus, ValueDetails> = {
  active: { icon: 'shirt-outline', description: 'Ready to wear' },
  stored: { icon: 'cube-outline', description: 'Packed away, so left out of your rotation and the stylist' },
  lent: { icon: 'people-outline', description: 'With someone else, so left out of your rotation and the stylist' },
  retired: { icon: 'archive-outline', description: 'Leaves your grid, rotation and profile, and keeps its history' },
};
