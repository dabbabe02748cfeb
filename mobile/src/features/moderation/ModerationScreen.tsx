import { endpoints, type ReportGroup } from '@hemlore/contract';
import { useState } from 'react';
import { View } from 'react-native';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/ui/Screen';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { StatusView } from '../../../components/ui/StatusView';
import { TabStrip } from '../../../components/ui/TabStrip';
import { useApi } from '../../api/useApi';
import { useAccount } from '../../auth/useAccount';
import { queryKeys } from '../../query/queryKeys';
import { usePagedQuery } from '../../query/usePagedQuery';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { ReportGroupCard } from './ReportGroupCard';

type QueueStatus = 'open' | 'actioned';

const TABS: { value: QueueStatus; label: string }[] = [
  { value: 'open', label: 'Reports' },
  { value: 'actioned', label: 'Hidden' },
];

const EMPTY_STATES = {
  open: {
    icon: 'shield-checkmark-outline',
    title: 'All clear',
    message: 'New reports will appear here, oldest first.',
  },
  actioned: {
    icon: 'eye-outline',
    title: 'Nothing is hidden',
    message: 'Anything you hide can be restored from here.',
  },
} as const;

const renderGroup = (group: ReportGroup) => <ReportGroupCard group={group} />;

function ReportQueue() {
  const api = useApi();
  const [status, setStatus] = useState<QueueStatus>('open');
  const query = usePagedQuery({
    queryKey: queryKeys.reportGroups(status),
    fetchPage: ({ cursor, signal }) =>
      api.request(endpoints.listReportGroups, { query: { cursor, status } }, { signal }),
    staleTime: 0,
  });

  return (
    <>
      <View style={layout.column}>
        <TabStrip tabs={TABS} value={status} onChange={setStatus} />
      </View>
      <PagedList
        key={status}
        query={query}
        header={<View />}
        renderItem={renderGroup}
        gap={spacing.md}
        empty={EMPTY_STATES[status]}
      />
    </>
  );
}

export function ModerationScreen() {
  const { isModerator } = useAccount();
  return (
    <Screen>
      <ScreenHeader title="Moderation" />
      {isModerator ? (
        <ReportQueue />
      ) : (
        <StatusView
          icon="shield-outline"
          title="For moderators only"
          message="If something breaks the Community Rules, report it from its menu."
        />
      )}
    </Screen>
  );
}
