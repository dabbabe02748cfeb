import { endpoints } from '@hemlore/contract';
import { PagedList } from '../../../components/PagedList';
import { Avatar } from '../../../components/ui/Avatar';
import { Button } from '../../../components/ui/Button';
import { ListRow } from '../../../components/ui/ListRow';
import { Screen } from '../../../components/ui/Screen';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { useApi } from '../../api/useApi';
import { queryKeys } from '../../query/queryKeys';
import { usePagedQuery } from '../../query/usePagedQuery';
import { useBlockActions } from './useBlockActions';

export function BlockedMembersScreen() {
  const api = useApi();
  const { unblockMember } = useBlockActions();
  const query = usePagedQuery({
    queryKey: queryKeys.blockedMembers,
    fetchPage: ({ cursor, signal }) => api.request(endpoints.listBlockedMembers, { query: { cursor } }, { signal }),
  });

  return (
    <Screen>
      <ScreenHeader title="Blocked people" />
      <PagedList
        query={query}
        renderItem={(member) => (
          <ListRow
            leading={<Avatar name={member.displayName} url={member.avatarUrl} />}
            title={member.displayName}
            subtitle={`@${member.handle}`}
            trailing={
              <Button
                label="Unblock"
                aria-label={`Unblock ${member.displayName}`}
                variant="recessed"
                size="small"
                onPress={() => unblockMember(member)}
              />
            }
          />
        )}
        empty={{
          icon: 'ban-outline',
          title: 'You haven’t blocked anyone',
          message: 'To block someone, open the menu on their profile. You’ll be hidden from each other.',
        }}
      />
    </Screen>
  );
}
