import { endpoints } from '@hemlore/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { Button } from '../../../components/ui/Button';
import { FormTextField } from '../../../components/ui/FormTextField';
import { Notice } from '../../../components/ui/Notice';
import { useAsyncAction } from '../../../components/ui/useAsyncAction';
import { getErrorMessage } from '../../api/errorMessages';
import { useApi } from '../../api/useApi';

interface EmailFormProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailForm({ initialEmail, onCodeSent }: EmailFormProps) {
  const api = useApi();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(endpoints.requestSignInCode.body),
    defaultValues: { email: initialEmail },
  });
  const { runAction: submitForm, isRunning } = useAsyncAction(
    handleSubmit(async (body) => {
      try {
        await api.request(endpoints.requestSignInCode, { body });
        onCodeSent(body.email);
      } catch (error) {
        setError('root', { message: getErrorMessage(error) });
      }
    }),
  );
  const requestErrorMessage = formState.errors.root?.message;

  return (
    <>
      <FormTextField
        control={control}
        name="email"
        label="E-mail"
        placeholder="you@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      {requestErrorMessage ? <Notice tone="error" message={requestErrorMessage} /> : null}
      <Button label="Send me a code" size="large" isBusy={isRunning} onPress={submitForm} />
    </>
  );
}
