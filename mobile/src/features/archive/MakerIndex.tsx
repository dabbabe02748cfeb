import type { Maker, MakerKind } from '@hemlore/contract';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { PagedList } from '../../../components/PagedList';
import { Chip } from '../../../components/ui/Chip';
import { ChipRow } from '../../../components/ui/ChipRow';
import { ListSkeleton } from '../../../components/ui/ListSkeleton';
import type { StatusViewProps } from '../../../components/ui/StatusView';
import { Typography } from '../../../components/ui/Typography';
import { layout } from '../../styles/layout';
import { BORDER_WIDTH, GRID_GAP, MAX_CONTENT_WIDTH, spacing } from '../../styles/tokens';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useMakers } from './archiveQueries';
import { MakerRow } from './MakerRow';
import { getGroupedItemType, markGroupStarts, type GroupedItem } from './markGroupStarts';

const LETTERS = Array.from('ABCDEFGHIJKLMNOPQRSTUVWXYZ');

function getInitial({ key }: Maker): string {
  const [initial = ''] = key;
  return /\d/.test(initial) ? '#' : initial.toUpperCase();
}

function IndexRow({ item, heading }: GroupedItem<Maker>) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.initial}>
        {heading !== null && (
          <Typography role="heading" aria-level={2} variant="display" colour="accent" maxFontSizeMultiplier={1.2}>
            {heading}
          </Typography>
        )}
      </View>
      <View style={[layout.fill, styles.maker]}>
        <MakerRow maker={item} />
      </View>
    </View>
  );
}

const renderIndexRow = (row: GroupedItem<Maker>) => <IndexRow {...row} />;
const getRowKey = ({ item }: GroupedItem<Maker>) => item.key;

interface MakerIndexProps {
  kind: MakerKind;
  header: ReactNode;
  empty: StatusViewProps;
}

/** The A–Z list of brands or designers. An index longer than one page offers a jump to each letter. */
export function MakerIndex({ kind, header, empty }: MakerIndexProps) {
  const [fromLetter, setFromLetter] = useState<string>();
  const makers = useMakers(kind, { fromLetter });
  const items = useMemo(() => markGroupStarts(makers.items, getInitial), [makers.items]);
  const hasLetterChips = Boolean(fromLetter ?? makers.firstPage?.nextCursor) || makers.isPlaceholder;
  const showAllAction = { label: 'Show all', onPress: () => setFromLetter(undefined) };

  return (
    <PagedList
      // A one-column grid keeps `header` at the same width as above the latest entries.
      variant="grid"
      columnCount={1}
      query={{ ...makers, items }}
      renderItem={renderIndexRow}
      keyExtractor={getRowKey}
      getItemType={getGroupedItemType}
      header={
        <>
          {header}
          {hasLetterChips && (
            <ChipRow initialCount={8}>
              {LETTERS.map((letter) => (
                <Chip
                  key={letter}
                  label={letter}
                  aria-label={`Start at ${letter}`}
                  isSelected={letter === fromLetter}
                  onPress={() => setFromLetter(letter === fromLetter ? undefined : letter)}
                />
              ))}
            </ChipRow>
          )}
        </>
      }
      skeleton={<ListSkeleton />}
      empty={
        fromLetter
          ? { icon: 'text-outline', title: `Nothing from ${fromLetter} onwards`, action: showAllAction }
          : empty
      }
    />
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  row: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    marginBottom: -GRID_GAP,
  },
  initial: { width: spacing.giant, justifyContent: 'center' },
  maker: { borderBottomWidth: BORDER_WIDTH, borderColor: colours.outline },
}));
