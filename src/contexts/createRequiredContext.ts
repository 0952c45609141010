import {createContext, type Provider, useContext} from 'react';

/** Returns a provider and a hook that throws outside that provider. */
export function createRequiredContext<Value>(
  providerName: string,
  hookName: string,
): [Provider<Value | null>, () => Value] {
  const Context = createContext<Value | null>(null);

  function useRequiredContext(): Value {
    const value = useContext(Context);
    if (value === null) {
      throw new Error(`${hookName} must be called inside ${providerName}`);
    }
    return value;
  }

  return [Context.Provider, useRequiredContext];
}
