import { endpoints, signInCodeSchema } from '@hemlore/contract';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { OtpInputRef } from 'react-native-otp-entry';
import { Button } from '../../../components/ui/Button';
import { Field } from '../../../components/ui/Field';
import { useToast } from '../../../components/ui/ToastProvider';
import { hasErrorCode } from '../../api/apiError';
import { getErrorMessage } from '../../api/errorMessages';
import { useApi } from '../../api/useApi';
import { useSession } from '../../auth/useSession';
import { spacing } from '../../styles/tokens';
import { CodeInput } from './CodeInput';

const CODE_LABEL = 'Sign-in code';

interface CodeFormProps {
  email: string;
  onChangeEmail: () => void;
}

export function CodeForm({ email, onChangeEmail }: CodeFormProps) {
  const api = useApi();
  const { signIn } = useSession();
  const showToast = useToast();
  const inputRef = useRef<OtpInputRef>(null);
  const [typedCode, setTypedCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();

  function clearCode() {
    inputRef.current?.setValue('');
    inputRef.current?.focus();
  }

  const verification = useMutation({
    mutationFn: async (code: string) =>
      signIn(await api.request(endpoints.verifySignInCode, { body: { email, code } })),
    onError: (error) => {
      const message = getErrorMessage(error);
      if (hasErrorCode(error, 'code_invalid')) clearCode();
      setErrorMessage(message);
    },
  });

  function updateCode(code: string) {
    setTypedCode(code);
    setErrorMessage(undefined);
  }

  function submitCode(code: string) {
    const result = signInCodeSchema.safeParse(code);
    setErrorMessage(result.error?.issues[0]?.message);
    if (result.success && !verification.isPending) verification.mutate(result.data);
  }

  async function resendCode() {
    await api.request(endpoints.requestSignInCode, { body: { email } });
    clearCode();
    showToast({ message: 'We’ve sent a new code.' });
  }

  return (
    <>
      <Field role="none" label={CODE_LABEL} error={errorMessage}>
        <CodeInput inputRef={inputRef} label={CODE_LABEL} onChange={updateCode} onFilled={submitCode} />
      </Field>
      <Button label="Sign in" size="large" isBusy={verification.isPending} onPress={() => submitCode(typedCode)} />
      <View style={styles.secondaryActions}>
        <Button label="Change e-mail" variant="text" size="small" onPress={onChangeEmail} />
        <Button label="Resend code" variant="text" size="small" onPress={resendCode} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  secondaryActions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    margin: -spacing.sm,
    marginTop: 0,
  },
});
