import { OwnProfileScreen } from '../../src/features/profile/OwnProfileScreen';

export default function OwnProfileRoute() {
  return <OwnProfileScreen />;
}
