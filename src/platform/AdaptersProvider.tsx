import { createContext, use, type PropsWithChildren } from 'react';

import type { Adapters } from './adapters';

const AdaptersContext = createContext<Adapters | null>(null);

export function AdaptersProvider({
  adapters,
  children,
}: PropsWithChildren<{ adapters: Adapters }>) {
  return <AdaptersContext value={adapters}>{children}</AdaptersContext>;
}

export function useAdapters(): Adapters {
  const adapters = use(AdaptersContext);
  if (!adapters) throw new Error('useAdapters requires an AdaptersProvider ancestor');
  return adapters;
}
