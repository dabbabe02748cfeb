import { LIFECYCLE_STATUS_LABELS } from '../src/format/labels';
import type { BadgeProps } from './ui/Badge';

export const STATUS_BADGES = {
  failed: { label: 'Failed', icon: 'alert-circle', colour: 'error' },
  pending: { label: 'Pending', icon: 'cloud-upload-outline' },
  hidden: { label: 'Hidden', icon: 'eye-off-outline', colour: 'warning' },
  stored: { label: LIFECYCLE_STATUS_LABELS.stored },
  lent: { label: LIFECYCLE_STATUS_LABELS.lent },
  retired: { label: LIFECYCLE_STATUS_LABELS.retired },
} satisfies Record<string, BadgeProps>;
