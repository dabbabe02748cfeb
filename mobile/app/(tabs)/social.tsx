export { SocialScreen as default } from '../../src/features/social/SocialScreen';
