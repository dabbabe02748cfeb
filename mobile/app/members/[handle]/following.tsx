import { useLocalSearchParams } from 'expo-router';
import { FollowListScreen } from '../../../src/features/profile/FollowListScreen';

export default function FollowingRoute() {
  const { handle } = useLocalSearchParams<{ handle: string }>();
  return <FollowListScreen handle={handle} direction="following" />;
}
