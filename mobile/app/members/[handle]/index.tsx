import { useLocalSearchParams } from 'expo-router';
import { MemberProfileScreen } from '../../../src/features/profile/MemberProfileScreen';

export default function MemberProfileRoute() {
  const { handle } = useLocalSearchParams<{ handle: string }>();
  return <MemberProfileScreen handle={handle} />;
}
