import { BlockedMembersScreen } from '../../src/features/social/BlockedMembersScreen';

export default function BlockedMembersRoute() {
  return <BlockedMembersScreen />;
}
