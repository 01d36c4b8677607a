import { useEffect } from 'react';
import { useApp } from '../state/app-context';

/** Has the screen reader say `message` when it appears or changes. */
export function useAnnouncement(message: string | undefined): void {
  const { device } = useApp();
  useEffect(() => {
    if (message) device.announce(message);
  }, [device, message]);
}
