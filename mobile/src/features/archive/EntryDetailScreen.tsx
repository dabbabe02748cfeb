import type { ArchiveEntry } from '@hemlore/contract';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { CommunityRecordStatusScreen } from '../../../components/CommunityRecordStatusScreen';
import { PhotoHeaderScreen } from '../../../components/PhotoHeaderScreen';
import { Avatar } from '../../../components/ui/Avatar';
import { Button } from '../../../components/ui/Button';
import { Chip } from '../../../components/ui/Chip';
import { Deferred } from '../../../components/ui/Deferred';
import { ListRow } from '../../../components/ui/ListRow';
import { Notice } from '../../../components/ui/Notice';
import { SectionHeading } from '../../../components/ui/SectionHeading';
import { Typography } from '../../../components/ui/Typography';
import { hasErrorCode } from '../../api/apiError';
import { useAccount } from '../../auth/useAccount';
import { formatDate } from '../../format/dates';
import { joinDetails } from '../../format/labels';
import { formatCount } from '../../format/numbers';
import { openProfile } from '../../navigation/openScreens';
import { useRefreshOnNotFound } from '../../query/useRefreshOnNotFound';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { MemberMenuButton } from '../social/MemberMenuButton';
import { useArchiveEntry } from './archiveQueries';
import { EntryAttributes } from './EntryAttributes';
import { formatCatalogueNumber, formatContributor } from './entryLabels';
import { EntryOwnerActions } from './EntryOwnerActions';
import { RelatedEntries } from './RelatedEntries';
import { useWishlistToggle } from './useWishlistToggle';

function EntryHeading({ entry }: { entry: ArchiveEntry }) {
  const { isSaved, saveCount, toggle } = useWishlistToggle(entry);
  return (
    <>
      <View style={styles.title}>
        <Typography variant="overline" colour="accent">
          {joinDetails(formatCatalogueNumber(entry), entry.brand)}
        </Typography>
        <Typography role="heading" variant="title">
          {entry.name}
        </Typography>
        <Typography variant="secondary" colour="textSubtle">
          {saveCount === 0 ? 'No saves yet' : `Saved by ${formatCount(saveCount, 'member')}`}
        </Typography>
      </View>
      <Button
        label={isSaved ? 'Saved to Wishlist' : 'Save to Wishlist'}
        icon={isSaved ? 'heart' : 'heart-outline'}
        variant={isSaved ? 'tonal' : 'primary'}
        onPress={toggle}
      />
    </>
  );
}

function ContributorRow({ entry }: { entry: ArchiveEntry }) {
  const { contributor } = entry;
  const date = formatDate(entry.createdAt);
  if (!contributor) return <ListRow icon="person-outline" title={formatContributor(entry)} subtitle={date} />;
  return (
    <ListRow
      leading={<Avatar name={contributor.displayName} url={contributor.avatarUrl} />}
      title={contributor.displayName}
      subtitle={joinDetails(formatContributor(entry), date)}
      onPress={() => openProfile(contributor.handle)}
    />
  );
}

export function EntryDetailScreen({ entryId }: { entryId: string }) {
  const account = useAccount();
  const { data: entry, error, refetch } = useArchiveEntry(entryId);
  useRefreshOnNotFound(error);
  if (!entry || hasErrorCode(error, 'not_found'))
    return <CommunityRecordStatusScreen recordType="entry" error={error} onRetry={refetch} />;

  const actions =
    entry.contributorId === account.id ? (
      <EntryOwnerActions entry={entry} />
    ) : (
      <MemberMenuButton member={entry.contributor} content={{ targetType: 'entry', targetId: entry.id }} />
    );
  return (
    <PhotoHeaderScreen title={entry.name} photo={entry} actions={actions}>
      {entry.status === 'hidden' && (
        <Notice
          tone="hidden"
          message="A moderator has hidden this entry. Only its contributor and moderators can see it."
        />
      )}
      <EntryHeading entry={entry} />
      <EntryAttributes entry={entry} />
      <Deferred>
        {entry.tags.length > 0 && (
          <View style={layout.wrap}>
            {entry.tags.map((tag) => (
              <Chip
                key={tag}
                label={tag}
                aria-label={`${tag}, search the archive`}
                onPress={() => router.push({ pathname: '/search', params: { scope: 'archive', q: tag } })}
              />
            ))}
          </View>
        )}
        <View style={styles.contributor}>
          <SectionHeading title="Contributed by" />
          <ContributorRow entry={entry} />
        </View>
        <RelatedEntries entry={entry} />
      </Deferred>
    </PhotoHeaderScreen>
  );
}

const styles = StyleSheet.create({
  title: { gap: spacing.xs },
  contributor: { marginTop: spacing.sm, marginBottom: -spacing.md },
});
