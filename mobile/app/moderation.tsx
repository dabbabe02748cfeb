export { ModerationScreen as default } from '../src/features/moderation/ModerationScreen';
