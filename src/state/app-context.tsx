import { createContext, use, useState, type ReactNode } from 'react';
import { useSnapshot } from 'valtio';
import type { Device } from '../device/device';
import { createStore, type App, type Store } from './store';

const AppContext = createContext<App | null>(null);

export function AppProvider({ device, children }: { device: Device; children: ReactNode }) {
  const [app] = useState(() => ({ device, store: createStore(device) }));
  return <AppContext value={app}>{children}</AppContext>;
}

/** The running app, to pass to actions. To show its data, use `useStore`. */
export function useApp(): App {
  const app = use(AppContext);
  if (!app) throw new Error('useApp needs an AppProvider above it');
  return app;
}

/** The store's data. The component is drawn again when a field that it read is replaced. */
export function useStore(): Readonly<Store> {
  return useSnapshot(useApp().store);
}
