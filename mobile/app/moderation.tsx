import { ModerationScreen } from '../src/features/moderation/ModerationScreen';

export default function ModerationRoute() {
  return <ModerationScreen />;
}
