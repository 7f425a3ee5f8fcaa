import { routes, signUpRequestSchema } from '@flight-logger/contract';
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
import { EMAIL_FIELD, NEW_PASSWORD_FIELD } from './credentialFields';

export function SignUpScreen({ route }: StaticScreenProps<{ email: string }>): ReactNode {
  const { publicApi } = useRuntime();
  const [credentials, setCredentials] = useState<{ email: string; password: string }>();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(signUpRequestSchema),
    defaultValues: { email: route.params.email, password: '' },
  });
  const signUp = useAction(
    handleSubmit(async (body) => {
      await publicApi.request(routes.signUp, { body });
      setCredentials(body);
    }),
  );

  if (credentials) {
    return (
      <CodeForm
        {...credentials}
        route={routes.verifyEmail}
        submitLabel="Confirm email"
        requestCode={() => publicApi.request(routes.signUp, { body: credentials })}
        onChangeEmail={() => setCredentials(undefined)}
      />
    );
  }
  return (
    <Screen>
      <Text color="textSecondary">
        Your flights stay private, and live sharing stays off, until you choose otherwise.
      </Text>
      <FormTextField
        control={control}
        name="email"
        {...EMAIL_FIELD}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        control={control}
        name="password"
        {...NEW_PASSWORD_FIELD}
        onSubmitEditing={() => signUp.run()}
      />
      <ErrorNotice error={signUp.error} />
      <Button label="Create account" onPress={signUp.run} isPending={signUp.isPending} />
    </Screen>
  );
}
