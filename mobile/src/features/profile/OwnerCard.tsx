import type { MemberListItem } from '@hemlore/contract';
import { StyleSheet } from 'react-native';
import { Surface } from '../../../components/ui/Surface';
import { spacing } from '../../styles/tokens';
import { MemberRow } from '../social/MemberRow';

export function OwnerCard({ owner }: { owner: MemberListItem }) {
  return (
    <Surface style={styles.card}>
      <MemberRow member={owner} />
    </Surface>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.xs } });
