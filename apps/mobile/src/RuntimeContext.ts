import { createContext, useContext, type Context } from 'react';

import type { Account } from './account';
import type { AppRuntime } from './runtime';
import type { Services } from './services';

export const RuntimeContext = createContext<AppRuntime | undefined>(undefined);
export const ServicesContext = createContext<Services | undefined>(undefined);
export const AccountContext = createContext<Account | undefined>(undefined);

function useRequiredContext<Value>(
  context: Context<Value | undefined>,
  contextName: string,
): Value {
  const value = useContext(context);
  if (!value) {
    throw new Error(`${contextName} has no provider above this component`);
  }
  return value;
}

export function useRuntime(): AppRuntime {
  return useRequiredContext(RuntimeContext, 'RuntimeContext');
}

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

/** For every screen except those of signing in. */
export function useAccount(): Account {
  return useRequiredContext(AccountContext, 'AccountContext');
}
