import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { hasErrorCode } from '../src/api/apiError';
import { getErrorMessage } from '../src/api/errorMessages';
import type { PagedQuery } from '../src/query/usePagedQuery';
import { layout } from '../src/styles/layout';
import { spacing } from '../src/styles/tokens';
import { useIsOnline } from '../src/sync/useIsOnline';
import { GridSkeleton } from './GridSkeleton';
import { RecyclingList, type RecyclingListProps } from './RecyclingList';
import { createRetryAction } from './ui/createRetryAction';
import { ListSkeleton } from './ui/ListSkeleton';
import { Notice } from './ui/Notice';
import { OfflineNotice } from './ui/OfflineStatus';
import { QueryStatus } from './ui/QueryStatus';
import { Spinner } from './ui/Spinner';
import { StatusView, type StatusViewProps } from './ui/StatusView';

interface PagedListProps<Item> extends Omit<RecyclingListProps<Item>, 'items' | 'empty' | 'onEndReached'> {
  query: Omit<PagedQuery<Item>, 'firstPage'>;
  empty: StatusViewProps | ReactElement;
  skeleton?: ReactNode;
}

/** A list that pages as it scrolls, with the loading, empty, error and offline states of `query`. */
export function PagedList<Item extends object>({
  query,
  variant,
  empty,
  header,
  footer,
  skeleton,
  onRefresh,
  ...listProps
}: PagedListProps<Item>) {
  const isOnline = useIsOnline();
  const { error, hasNextPage } = query;
  const refreshList = onRefresh ?? query.refresh;
  const defaultSkeleton = variant === 'grid' ? <GridSkeleton /> : <ListSkeleton />;
  const isAccessRevoked: boolean = hasErrorCode(error, 'not_found', 'forbidden');
  const items = isAccessRevoked ? [] : query.items;
  const hasItems = items.length > 0;
  const offlineNotice = hasItems && !isOnline && <OfflineNotice />;

  function renderEmptyState() {
    if (query.isLoading || query.isPlaceholder || error || !isOnline)
      return <QueryStatus error={error} onRetry={refreshList} skeleton={skeleton ?? defaultSkeleton} />;
    return 'title' in empty ? <StatusView {...empty} /> : empty;
  }

  function renderFooter() {
    if (!hasItems) return null;
    if (query.isFetchingNextPage) return <Spinner style={styles.spinner} />;
    if (!error || !isOnline) return footer;
    return (
      <Notice
        tone="error"
        message={getErrorMessage(error)}
        action={createRetryAction(hasNextPage ? query.fetchNextPage : refreshList)}
      />
    );
  }

  return (
    <RecyclingList
      {...listProps}
      items={items}
      variant={variant}
      header={
        (header || offlineNotice) && (
          <View style={layout.stack}>
            {header}
            {offlineNotice}
          </View>
        )
      }
      empty={renderEmptyState()}
      footer={renderFooter()}
      onRefresh={refreshList}
      onEndReached={query.fetchNextPage}
    />
  );
}

const styles = StyleSheet.create({ spinner: { padding: spacing.lg } });
