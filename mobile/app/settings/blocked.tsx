export { BlockedMembersScreen as default } from '../../src/features/social/BlockedMembersScreen';
