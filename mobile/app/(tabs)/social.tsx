import { SocialScreen } from '../../src/features/social/SocialScreen';

export default function SocialRoute() {
  return <SocialScreen />;
}
