export { ProfileSetupScreen as default } from '../../src/features/profileSetup/ProfileSetupScreen';
