import { emailRequestSchema, routes } from '@flight-logger/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { useRuntime } from '../../RuntimeContext';
import { Button } from '../../ui/Button';
import { FormTextField } from '../../ui/FormTextField';
import { ErrorNotice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useAction } from '../../ui/useAction';
import { CodeForm } from './CodeForm';
import { EMAIL_FIELD } from './credentialFields';

export function ForgotPasswordScreen({ route }: StaticScreenProps<{ email: string }>): ReactNode {
  const { publicApi } = useRuntime();
  const [submittedEmail, setSubmittedEmail] = useState<string>();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailRequestSchema),
    defaultValues: route.params,
  });

  async function requestCode(body: { email: string }): Promise<void> {
    await publicApi.request(routes.requestPasswordReset, { body });
    setSubmittedEmail(body.email);
  }
  const submit = useAction(handleSubmit(requestCode));

  if (submittedEmail) {
    return (
      <CodeForm
        email={submittedEmail}
        route={routes.resetPassword}
        submitLabel="Set password"
        requestCode={() => requestCode({ email: submittedEmail })}
        onChangeEmail={() => setSubmittedEmail(undefined)}
      />
    );
  }
  return (
    <Screen>
      <Text color="textSecondary">
        If your email has an account, we send it a code. Setting a new password signs out your other
        devices.
      </Text>
      <FormTextField
        control={control}
        name="email"
        {...EMAIL_FIELD}
        onSubmitEditing={() => submit.run()}
      />
      <ErrorNotice error={submit.error} />
      <Button label="Send code" onPress={submit.run} isPending={submit.isPending} />
    </Screen>
  );
}
