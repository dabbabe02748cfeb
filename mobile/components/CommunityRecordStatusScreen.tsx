import { DetailSkeleton } from './DetailSkeleton';
import { DEFAULT_NOT_FOUND, QueryStatus } from './ui/QueryStatus';
import { ScrollScreen } from './ui/ScrollScreen';

const NOT_FOUND_STATES = {
  piece: { ...DEFAULT_NOT_FOUND, title: 'This piece isn’t available' },
  outfit: { ...DEFAULT_NOT_FOUND, title: 'This outfit isn’t available' },
  entry: {
    icon: 'library-outline',
    title: 'This entry isn’t available',
    message: 'It may have been removed from the archive.',
  },
} as const;

interface CommunityRecordStatusScreenProps {
  recordType: keyof typeof NOT_FOUND_STATES;
  error: unknown;
  onRetry: () => unknown;
}

/** Replaces the screen of an archive entry, public piece or public outfit that is loading, missing or unreachable. */
export function CommunityRecordStatusScreen({ recordType, ...statusProps }: CommunityRecordStatusScreenProps) {
  return (
    <ScrollScreen>
      <QueryStatus {...statusProps} notFound={NOT_FOUND_STATES[recordType]} skeleton={<DetailSkeleton />} />
    </ScrollScreen>
  );
}
