import { ref } from 'valtio';
import type { Settings } from '../domain/settings';
import type { App } from './store';

export function changeSettings({ store }: App, changes: Partial<Settings>): void {
  store.settings = ref({ ...store.settings, ...changes });
}
