import type { SessionTokens } from '@flight-logger/contract';
import { StackActions, useNavigation } from '@react-navigation/native';

import { useRuntime } from '../../RuntimeContext';

/** Returns a function that signs the pilot in and closes the account screens. */
export function useStartSession(): (email: string, tokens: SessionTokens) => void {
  const { session } = useRuntime();
  const navigation = useNavigation();
  return (email, tokens) => {
    if (navigation.canGoBack()) {
      navigation.dispatch(StackActions.popToTop());
    }
    session.signIn(email, tokens);
  };
}
