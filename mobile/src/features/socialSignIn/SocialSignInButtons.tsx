import { endpoints, type SignInProviderName, type SocialSignInError } from '@hemlore/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import { Typography } from '../../../components/ui/Typography';
import { hasErrorCode } from '../../api/apiError';
import { getErrorMessage } from '../../api/errorMessages';
import { useApi } from '../../api/useApi';
import { useSession } from '../../auth/useSession';
import { queryKeys } from '../../query/queryKeys';
import { layout } from '../../styles/layout';
import { authorizeWithProvider } from './authorizeWithProvider';

const PROVIDER_LABELS: Record<SignInProviderName, string> = { apple: 'Apple', google: 'Google' };
const EXPIRED_MESSAGE = 'That took a little too long. Please try again.';

function describeSignInError(error: SocialSignInError, providerLabel: string): string | null {
  return {
    cancelled: null,
    expired: EXPIRED_MESSAGE,
    email_unverified: `${providerLabel} couldn’t confirm your e-mail address. Enter it above and we’ll send you a code.`,
    provider_failed: `${providerLabel} couldn’t sign you in. Try again, or use your e-mail address.`,
  }[error];
}

/** Renders a button for each provider that the server has configured, and nothing if there is none. */
export function SocialSignInButtons() {
  const api = useApi();
  const { signIn } = useSession();
  const { data } = useQuery({
    queryKey: queryKeys.signInProviders,
    queryFn: ({ signal }) => api.request(endpoints.listSignInProviders, {}, { signal }),
  });

  /** Resolves with the message to show, if there is one. */
  async function attemptSignIn(provider: SignInProviderName): Promise<string | null> {
    try {
      const result = await authorizeWithProvider(api, provider);
      if ('error' in result) return describeSignInError(result.error, PROVIDER_LABELS[provider]);
      await signIn(result.session);
      return null;
    } catch (error) {
      return hasErrorCode(error, 'code_invalid') ? EXPIRED_MESSAGE : getErrorMessage(error);
    }
  }
  const attempt = useMutation({ mutationFn: attemptSignIn });

  if (!data?.providers.length) return null;
  return (
    <View style={layout.stack}>
      <Typography variant="caption" colour="textSubtle" align="center">
        or
      </Typography>
      {data.providers.map((provider) => (
        <Button
          key={provider}
          variant="recessed"
          icon={`logo-${provider}`}
          // Both providers' brand guidelines prescribe this wording.
          label={`Continue with ${PROVIDER_LABELS[provider]}`}
          isBusy={attempt.isPending && attempt.variables === provider}
          disabled={attempt.isPending && attempt.variables !== provider}
          onPress={() => attempt.mutate(provider)}
        />
      ))}
      {attempt.data ? <Notice tone="error" message={attempt.data} /> : null}
    </View>
  );
}
