import { router } from 'expo-router';
import { StatusView } from '../../../components/ui/StatusView';
import type { ProfileTab } from './useProfileContent';

const EMPTY_STATES = {
  pieces: {
    icon: 'shirt-outline',
    title: 'No public pieces yet',
    visitorMessage: 'Pieces appear here when they’re made public.',
    ownerMessage: 'Open a piece and switch on Public to show it here.',
    ownerAction: { label: 'Open my closet', onPress: () => router.navigate('/') },
  },
  outfits: {
    icon: 'albums-outline',
    title: 'No public outfits yet',
    visitorMessage: 'Outfits appear here when they’re made public.',
    ownerMessage: 'An outfit appears here once it and all its pieces are public.',
    ownerAction: undefined,
  },
  entries: {
    icon: 'library-outline',
    title: 'No archive entries yet',
    visitorMessage: 'Pieces contributed to the archive appear here.',
    ownerMessage: 'Add a favourite piece for other enthusiasts to find.',
    ownerAction: { label: 'Contribute a piece', onPress: () => router.push('/entries/new') },
  },
} as const;

export function ProfileEmptyState({ tab, isOwnerView }: { tab: ProfileTab; isOwnerView: boolean }) {
  const { icon, title, visitorMessage, ownerMessage, ownerAction } = EMPTY_STATES[tab];
  return isOwnerView ? (
    <StatusView icon={icon} title={title} message={ownerMessage} action={ownerAction} />
  ) : (
    <StatusView icon={icon} title={title} message={visitorMessage} />
  );
}
