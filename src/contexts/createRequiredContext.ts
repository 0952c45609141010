import {createContext, type Provider, useContext} from 'react';

/** Returns a provider and a hook that throws outside that provider. */
export function createRequiredContext<Value>(
  providerName: string,
): [Provider<Value | null>, () => Value] {
  const Context = createContext<Value | null>(null);

  function useRequiredContext(): Value {
    const value = useContext(Context);
    if (value === null) {
      throw new Error(`The component must be a descendant of ${providerName}`);
    }
    return value;
  }

  return [Context.Provider, useRequiredContext];
}
