import type { ArchiveEntry } from '@hemlore/contract';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { ChipRow } from '../../../components/ui/ChipRow';
import { SectionHeading } from '../../../components/ui/SectionHeading';
import { useArchiveEntries } from './archiveQueries';
import { EntryCard } from './EntryCard';
import { getMakerPath } from './makers';

const MAX_RELATED_ENTRY_COUNT = 8;

/** The latest other entries of the same brand. */
export function RelatedEntries({ entry }: { entry: ArchiveEntry }) {
  const { items } = useArchiveEntries({ brand: [entry.brand], limit: MAX_RELATED_ENTRY_COUNT });
  const relatedEntries = items.filter(({ id }) => id !== entry.id);
  if (relatedEntries.length === 0) return null;
  return (
    <View>
      <SectionHeading
        title={`More from ${entry.brand}`}
        action={{ label: 'See all', onPress: () => router.push(getMakerPath('brand', entry.brand)) }}
      />
      <ChipRow>
        {relatedEntries.map((relatedEntry) => (
          <View key={relatedEntry.id} style={styles.card}>
            <EntryCard entry={relatedEntry} />
          </View>
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ card: { width: 156 } });
