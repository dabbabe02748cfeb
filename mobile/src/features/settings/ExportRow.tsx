import { endpoints } from '@hemlore/contract';
import { useMutation } from '@tanstack/react-query';
import { ListRow } from '../../../components/ui/ListRow';
import { Notice } from '../../../components/ui/Notice';
import { Spinner } from '../../../components/ui/Spinner';
import { useAnnouncement } from '../../../components/ui/useAnnouncement';
import { getErrorMessage } from '../../api/errorMessages';
import { useApi } from '../../api/useApi';
import { formatCount } from '../../format/numbers';
import { selectUnsentRecordCount } from '../../sync/syncStatus';
import { useSyncCloset } from '../../sync/useCloset';
import { useDataClient } from '../../sync/useDataClient';
import { useIsOnline } from '../../sync/useIsOnline';
import { getLocalDate } from '../../time/localDate';

const BUSY_MESSAGE = 'Preparing your export…';

export function ExportRow() {
  const api = useApi();
  const { store } = useDataClient();
  const syncCloset = useSyncCloset();
  const idleMessage = useIsOnline()
    ? 'A ZIP of your photos, a spreadsheet and your data'
    : 'Available when you’re back online';
  const {
    mutate,
    isPending,
    error,
    data: omittedCount = 0,
  } = useMutation({
    async mutationFn() {
      // The server builds the export, so queued changes are sent first.
      await syncCloset();
      const unsentCount = selectUnsentRecordCount(store.getState());
      await api.shareDownload(endpoints.exportAccount, `hemlore-closet-${getLocalDate()}.zip`);
      return unsentCount;
    },
  });
  useAnnouncement(isPending ? BUSY_MESSAGE : undefined);

  function startExport() {
    if (!isPending) mutate();
  }

  return (
    <>
      <ListRow
        icon="download-outline"
        title="Export my closet"
        subtitle={isPending ? BUSY_MESSAGE : idleMessage}
        trailing={isPending && <Spinner />}
        onPress={startExport}
      />
      {error && (
        <Notice
          tone="error"
          message={`Your closet wasn’t exported. ${getErrorMessage(error)}`}
          action={{ label: 'Try again', onPress: startExport }}
        />
      )}
      {omittedCount > 0 && (
        <Notice
          tone="warning"
          message={`That export leaves out ${formatCount(omittedCount, 'change')} that hadn’t synced.`}
        />
      )}
    </>
  );
}
