import { endpoints, MAX_EXCLUDED_OUTFIT_COUNT, STYLIST_TIMEOUT_MS, type StylistBody } from '@hemlore/contract';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import { useApi } from '../../api/useApi';
import { useAccount, useUpdateAccount } from '../../auth/useAccount';
import { usePlatformServices } from '../../platform/usePlatformServices';
import { queryKeys } from '../../query/queryKeys';
import { useSyncCloset } from '../../sync/useCloset';
import { getDeviceTimeZone } from '../../time/timeZone';
import type { OutfitSuggestion } from './SuggestionCard';

/** Exceeds the server's timeout, so that the server's answer arrives first. */
const REQUEST_TIMEOUT_MS = STYLIST_TIMEOUT_MS + 5000;

interface StylistResult {
  request: StylistBody;
  suggestions: OutfitSuggestion[];
}

export function useStylistStatus() {
  const api = useApi();
  return useQuery({ queryKey: queryKeys.stylistStatus, queryFn: () => api.request(endpoints.getStylistStatus) });
}

/** `result` keeps the latest suggestions when a later request fails or yields none. */
export function useStylist() {
  const api = useApi();
  const queryClient = useQueryClient();
  const syncCloset = useSyncCloset();
  const account = useAccount();
  const updateAccount = useUpdateAccount();
  const navigation = useNavigation();
  const { createUuid } = usePlatformServices();
  const [result, setResult] = useState<StylistResult>();

  const mutation = useMutation({
    mutationFn: async (body: StylistBody) => {
      // The account's time zone determines the season and the reset time of the daily limit.
      const timeZone = getDeviceTimeZone();
      if (timeZone && timeZone !== account.timeZone) await updateAccount.mutateAsync({ timeZone });
      await syncCloset();
      return api.request(endpoints.suggestOutfits, { body }, { timeoutMs: REQUEST_TIMEOUT_MS });
    },
    onSuccess: ({ outfits }, request) => {
      if (outfits.length > 0)
        setResult({ request, suggestions: outfits.map((outfit) => ({ ...outfit, id: createUuid() })) });
    },
    onSettled: () => void queryClient.invalidateQueries({ queryKey: queryKeys.stylistStatus }),
  });

  // The closet can change on other screens, which makes the reason for a missing result obsolete.
  const { isPending, reset } = mutation;
  useEffect(() => (isPending ? undefined : navigation.addListener('blur', reset)), [isPending, navigation, reset]);

  function regenerateOutfits() {
    if (!result) return;
    const { request, suggestions } = result;
    const shownOutfits = [...(request.excludedOutfits ?? []), ...suggestions.map(({ pieceIds }) => pieceIds)];
    mutation.mutate({ ...request, excludedOutfits: shownOutfits.slice(-MAX_EXCLUDED_OUTFIT_COUNT) });
  }

  function clearResult() {
    setResult(undefined);
    reset();
  }

  return {
    result,
    error: mutation.error,
    isGenerating: isPending,
    isLatestResultEmpty: mutation.data?.outfits.length === 0,
    generateOutfits: mutation.mutate,
    regenerateOutfits,
    clearResult,
  };
}
export type Stylist = ReturnType<typeof useStylist>;
