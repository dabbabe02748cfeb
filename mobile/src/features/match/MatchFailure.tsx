import { endpoints } from '@hemlore/contract';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { createRetryAction } from '../../../components/ui/createRetryAction';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { StatusView } from '../../../components/ui/StatusView';
import { useApi } from '../../api/useApi';
import { queryKeys } from '../../query/queryKeys';

const STATUS_POLL_INTERVAL_MS = 1500;

/** Explains an `ai_unavailable` error. While the model loads, it shows the progress and then retries by itself. */
export function MatchFailure({ onRetry }: { onRetry: () => unknown }) {
  const api = useApi();
  const { data: status } = useQuery({
    queryKey: queryKeys.aiStatus,
    queryFn: ({ signal }) => api.request(endpoints.getAiStatus, {}, { signal }),
    staleTime: 0,
    gcTime: 0,
    refetchInterval: ({ state }) => state.data?.state === 'loading' && STATUS_POLL_INTERVAL_MS,
  });
  const isModelLoading = status?.state === 'loading';
  const wasModelLoadingRef = useRef(false);
  const retryMatch = useEffectEvent(onRetry);
  useEffect(() => {
    if (wasModelLoadingRef.current && !isModelLoading) retryMatch();
    wasModelLoadingRef.current = isModelLoading;
  }, [isModelLoading]);

  return isModelLoading ? (
    <StatusView
      icon="hourglass-outline"
      title="Getting ready"
      message="Image match is starting up. Your matches will appear here."
    >
      <View style={styles.progress}>
        <ProgressBar label="Start-up progress" value={Math.round((status.progress ?? 0) * 100)} max={100} />
      </View>
    </StatusView>
  ) : (
    <StatusView
      icon="alert-circle-outline"
      title="That didn’t work"
      message="Image match isn’t available just now. Please try again."
      action={createRetryAction(onRetry)}
    />
  );
}

const styles = StyleSheet.create({ progress: { width: 220 } });
