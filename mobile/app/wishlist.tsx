export { WishlistScreen as default } from '../src/features/archive/WishlistScreen';
