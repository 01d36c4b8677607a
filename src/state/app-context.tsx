import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { useSnapshot } from 'valtio';
import type { Device } from '../device/device';
import { createPersistence, startSaving, type SavingApp } from './storage/persistence';
import { createStore, type Store } from './store';

const AppContext = createContext<SavingApp | null>(null);

export function AppProvider({ device, children }: { device: Device; children: ReactNode }) {
  const [app] = useState(() => {
    const store = createStore(device);
    return { device, store, persistence: createPersistence(store, device) };
  });
  useEffect(() => startSaving(app), [app]);
  return <AppContext value={app}>{children}</AppContext>;
}

/** The running app, to pass to actions. To show its data, use `useStore`. */
export function useApp(): SavingApp {
  const app = use(AppContext);
  if (!app) throw new Error('useApp needs an AppProvider above it');
  return app;
}

/** The store's data. The component is drawn again when a field that it read is replaced. */
export function useStore(): Readonly<Store> {
  return useSnapshot(useApp().store);
}
