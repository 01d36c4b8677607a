import { useRef } from 'react';
import type { ShareOutcome } from '../device/device';
import { useDialogs } from './use-dialogs';
import { useStrings } from './use-strings';

type OpenSheet = () => Promise<ShareOutcome>;

/**
 * `share(open)` runs something that opens the share sheet. It says so when sharing is unavailable,
 * and offers Retry under `failureTitle` when it fails. Success is silent: the sheet doesn't tell
 * whether anything was sent.
 */
export function useSharing() {
  const t = useStrings();
  const { confirm, tell } = useDialogs();
  // The phone refuses a second sheet while one is on its way.
  const isSharing = useRef(false);

  async function share(open: OpenSheet, failureTitle = t.share.failed): Promise<void> {
    if (isSharing.current) return;
    isSharing.current = true;
    const outcome = await attempt(open);
    isSharing.current = false;

    if (outcome === 'unavailable') await tell(t.common.sharingUnavailable);
    if (outcome === 'failed') {
      const question = { title: failureTitle, message: t.share.tryAgain, action: t.common.retry };
      if (await confirm(question)) await share(open, failureTitle);
    }
  }

  return share;
}

async function attempt(open: OpenSheet): Promise<ShareOutcome | 'failed'> {
  try {
    return await open();
  } catch {
    return 'failed';
  }
}
