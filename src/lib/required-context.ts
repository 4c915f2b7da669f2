import { createContext, useContext, type Provider } from 'react';

/** Creates a provider and a hook that throws when the provider is missing. */
export function createRequiredContext<T>(
  name: string
): [Provider<T | null>, () => T] {
  const context = createContext<T | null>(null);

  function useRequiredContext(): T {
    const value = useContext(context);

    if (value === null) {
      throw new Error(`${name} is used outside its provider.`);
    }

    return value;
  }

  return [context.Provider, useRequiredContext];
}
