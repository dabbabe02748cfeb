import type { ArchiveEntry, MakerDetail, MakerKind } from '@hemlore/contract';
import { router } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PagedList } from '../../../components/PagedList';
import { Chip } from '../../../components/ui/Chip';
import { ChipRow } from '../../../components/ui/ChipRow';
import { IconButton } from '../../../components/ui/IconButton';
import { QueryView } from '../../../components/ui/QueryView';
import { Screen } from '../../../components/ui/Screen';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { SectionHeading } from '../../../components/ui/SectionHeading';
import { Skeleton } from '../../../components/ui/Skeleton';
import { Typography } from '../../../components/ui/Typography';
import { joinDetails } from '../../format/labels';
import { formatCount, formatNumber } from '../../format/numbers';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { useArchiveEntries, useMaker } from './archiveQueries';
import { UNDATED_LABEL } from './entryLabels';
import { formatMakerSummary, getMakerPath, MAKER_KIND_DETAILS } from './makers';
import { getGroupedItemType, markGroupStarts, type GroupedItem } from './markGroupStarts';
import { TimelineRow } from './TimelineRow';

const MAX_DISPLAY_TITLE_LENGTH = 30;
/** The scroll offset beyond which the name moves from the page into the header. */
const HEADER_TITLE_OFFSET = 64;
const EMPTY_STATE = {
  icon: 'library-outline',
  title: 'No pieces here yet',
  message: 'Nothing in the archive carries this name.',
} as const;

const getYearHeading = ({ year }: ArchiveEntry) => year?.toString() ?? UNDATED_LABEL;
const getRowKey = ({ item }: GroupedItem<ArchiveEntry>) => item.id;

const timelineSkeleton = (
  <View role="progressbar" aria-label="Loading" accessible style={layout.stack}>
    <Skeleton width={88} height={28} />
    <Skeleton height={176} />
    <Skeleton height={176} />
  </View>
);
const screenSkeleton = (
  <View style={[layout.column, layout.stack]}>
    <Skeleton width="70%" height={56} />
    <Skeleton width="40%" height={20} />
    {timelineSkeleton}
  </View>
);

function MakerHeading({ maker }: { maker: MakerDetail }) {
  const { label, relatedTitle } = MAKER_KIND_DETAILS[maker.kind];
  return (
    <>
      <View style={styles.section}>
        <Typography variant="overline" colour="accent">
          {label}
        </Typography>
        <Typography
          role="heading"
          variant={maker.name.length > MAX_DISPLAY_TITLE_LENGTH ? 'title' : 'display'}
          maxFontSizeMultiplier={1.3}
        >
          {maker.name}
        </Typography>
        <Typography colour="textSubtle">{formatMakerSummary(maker)}</Typography>
      </View>
      {maker.relatedMakers.length > 0 && (
        <View style={styles.section}>
          <SectionHeading title={relatedTitle} />
          <ChipRow>
            {maker.relatedMakers.map(({ kind, key, name, entryCount }) => (
              <Chip
                key={key}
                label={joinDetails(name, formatNumber(entryCount))}
                aria-label={`${name}, ${formatCount(entryCount, 'piece')}`}
                trailingIcon="chevron-forward"
                onPress={() => router.push(getMakerPath(kind, key))}
              />
            ))}
          </ChipRow>
        </View>
      )}
    </>
  );
}

/** The page of a brand or designer. */
export function MakerScreen({ kind, name }: { kind: MakerKind; name: string }) {
  const makerQuery = useMaker(kind, name);
  const entries = useArchiveEntries({ [kind]: [name], sort: 'year' });
  const [hasHeaderTitle, setHasHeaderTitle] = useState(false);
  const items = useMemo(() => markGroupStarts(entries.items, getYearHeading), [entries.items]);
  const renderRow = useCallback((row: GroupedItem<ArchiveEntry>) => <TimelineRow {...row} kind={kind} />, [kind]);
  const openEntryForm = () => router.push({ pathname: '/entries/new', params: { [kind]: makerQuery.data?.name } });

  return (
    <Screen>
      <ScreenHeader
        title={hasHeaderTitle ? makerQuery.data?.name : undefined}
        actions={
          makerQuery.data && (
            <IconButton icon="add" label={`Contribute a piece by ${makerQuery.data.name}`} onPress={openEntryForm} />
          )
        }
      />
      <QueryView query={makerQuery} skeleton={screenSkeleton} notFound={EMPTY_STATE}>
        {(maker) => (
          <PagedList
            query={{ ...entries, items }}
            renderItem={renderRow}
            keyExtractor={getRowKey}
            getItemType={getGroupedItemType}
            header={<MakerHeading maker={maker} />}
            skeleton={timelineSkeleton}
            onScroll={({ nativeEvent }) => setHasHeaderTitle(nativeEvent.contentOffset.y > HEADER_TITLE_OFFSET)}
            empty={EMPTY_STATE}
            onRefresh={() => Promise.all([entries.refresh(), makerQuery.refetch()])}
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.xs, marginBottom: spacing.sm } });
