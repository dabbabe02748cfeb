export { OwnProfileScreen as default } from '../../src/features/profile/OwnProfileScreen';
