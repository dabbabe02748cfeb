import { endpoints, handleSchema } from '@hemlore/contract';
import { useQuery } from '@tanstack/react-query';
import { ApiError } from '../../api/apiError';
import { useApi } from '../../api/useApi';
import { queryKeys } from '../../query/queryKeys';

export function useProfile(handle: string) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.profile(handle),
    queryFn: ({ signal }) => {
      // A link can carry any text, and the server answers a malformed handle with 400.
      if (!handleSchema.safeParse(handle).success) throw new ApiError('not_found', 'handle is malformed');
      return api.request(endpoints.getProfile, { params: { handle } }, { signal });
    },
  });
}
