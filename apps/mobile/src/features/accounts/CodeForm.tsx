import { codeRequestSchema, type routes } from '@flight-logger/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { useRuntime } from '../../RuntimeContext';
import { Button } from '../../ui/Button';
import { FormTextField } from '../../ui/FormTextField';
import { ErrorNotice, Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useAction } from '../../ui/useAction';
import { CODE_FIELD, NEW_PASSWORD_FIELD } from './credentialFields';
import { useStartSession } from './useStartSession';

interface CodeFormProps {
  route: typeof routes.verifyEmail;
  email: string;
  /** The password that the pilot has already chosen. Without one, the form asks for it. */
  password?: string;
  submitLabel: string;
  requestCode(): Promise<void>;
  /** Returns to the first step. */
  onChangeEmail(): void;
}

/** The second step of sign-up and of a password reset. */
export function CodeForm({
  route,
  email,
  password,
  submitLabel,
  requestCode,
  onChangeEmail,
}: CodeFormProps): ReactNode {
  const { publicApi } = useRuntime();
  const startSession = useStartSession();
  const [isResent, setIsResent] = useState(false);
  const { control, handleSubmit, resetField } = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { email, password: password ?? '', code: '' },
  });
  const submit = useAction(
    handleSubmit(async (body) => {
      setIsResent(false);
      startSession(email, await publicApi.request(route, { body }));
    }),
  );
  const resend = useAction(async () => {
    setIsResent(false);
    await requestCode();
    resetField('code');
    setIsResent(true);
  });

  return (
    <Screen>
      <Text role="heading" variant="heading">
        Check your email
      </Text>
      <Text color="textSecondary">
        Look for a message to {email}. Its code works for 10 minutes.
      </Text>
      <FormTextField control={control} name="code" {...CODE_FIELD} />
      {!password && (
        <FormTextField
          control={control}
          name="password"
          {...NEW_PASSWORD_FIELD}
          label="New password"
          onSubmitEditing={() => submit.run()}
        />
      )}
      {isResent ? (
        <Notice tone="success" message="A new email is on its way." />
      ) : (
        <ErrorNotice error={submit.error} />
      )}
      <Button label={submitLabel} onPress={submit.run} isPending={submit.isPending} />
      <Button
        label="Send a new code"
        variant="plain"
        onPress={resend.run}
        isPending={resend.isPending}
      />
      <ErrorNotice error={resend.error} />
      <Button label="Change email" variant="plain" onPress={onChangeEmail} />
    </Screen>
  );
}
