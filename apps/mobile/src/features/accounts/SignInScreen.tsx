import { routes, signInRequestSchema } from '@flight-logger/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Image, StyleSheet } from 'react-native';

import appIcon from '../../../assets/icon.png';
import { useRuntime } from '../../RuntimeContext';
import { Button } from '../../ui/Button';
import { FormTextField } from '../../ui/FormTextField';
import { ErrorNotice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { useAction } from '../../ui/useAction';
import { SignedOutRecordingNotice } from '../recording/SignedOutRecordingNotice';
import { EMAIL_FIELD, PASSWORD_FIELD } from './credentialFields';
import { useStartSession } from './useStartSession';

export function SignInScreen(): ReactNode {
  const { publicApi, session } = useRuntime();
  const navigation = useNavigation();
  const startSession = useStartSession();
  const { control, handleSubmit, getValues, setFocus } = useForm({
    resolver: zodResolver(signInRequestSchema),
    defaultValues: { email: session.store.getState().email, password: '' },
  });
  const signIn = useAction(
    handleSubmit(async (body) => {
      startSession(body.email, await publicApi.request(routes.signIn, { body }));
    }),
  );

  return (
    <Screen>
      <SignedOutRecordingNotice />
      <Column gap="s" style={styles.brand}>
        <Image source={appIcon} style={styles.icon} />
        <Text role="heading" variant="largeTitle">
          Flight Logger
        </Text>
        <Text color="textSecondary">Plan, fly and relive every flight.</Text>
      </Column>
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
        {...PASSWORD_FIELD}
        onSubmitEditing={() => signIn.run()}
      />
      <ErrorNotice error={signIn.error} />
      <Button label="Sign in" onPress={signIn.run} isPending={signIn.isPending} />
      <Button
        label="Create an account"
        variant="secondary"
        onPress={() => navigation.navigate('SignUp', { email: getValues('email') })}
      />
      <Button
        label="Forgot password"
        variant="plain"
        onPress={() => navigation.navigate('ForgotPassword', { email: getValues('email') })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', paddingVertical: SPACING.xl },
  icon: { width: 84, height: 84, borderRadius: 20 },
});
