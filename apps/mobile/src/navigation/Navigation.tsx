import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { AccountContext, useRuntime } from '../RuntimeContext';
import { useTheme, type Theme } from '../ui/theme';
import { SignedInNavigation, SignedOutNavigation } from './stacks';

function createNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  return {
    dark: isDark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
  };
}

export function Navigation(): ReactNode {
  const { account } = useStore(useRuntime().accountStore);
  const theme = createNavigationTheme(useTheme());
  if (!account) {
    return <SignedOutNavigation theme={theme} />;
  }
  return (
    <AccountContext key={account.pilotId} value={account}>
      <QueryClientProvider client={account.queryClient}>
        <SignedInNavigation theme={theme} />
      </QueryClientProvider>
    </AccountContext>
  );
}
