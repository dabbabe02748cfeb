export { RotationScreen as default } from '../src/features/rotation/RotationScreen';
