export { NotFoundScreen as default } from '../src/features/recovery/NotFoundScreen';
