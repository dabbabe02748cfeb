export { SignInScreen as default } from '../../src/features/signIn/SignInScreen';
