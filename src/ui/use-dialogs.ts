import { useMemo } from 'react';
import { useApp } from '../state/app-context';
import { useStrings } from './use-strings';

type Confirmation = {
  title: string;
  message?: string;
  /** The button that says yes, named for what it does. */
  action: string;
  destructive?: boolean;
  dismissLabel?: string;
};

/** The usual shapes of the system's alert. */
export function useDialogs() {
  const { device } = useApp();
  const { common } = useStrings();

  return useMemo(() => {
    async function confirm({ action, destructive, ...question }: Confirmation): Promise<boolean> {
      const answer = await device.ask({
        dismissLabel: common.cancel,
        ...question,
        choices: [{ value: 'yes', label: action, destructive }],
      });
      return answer === 'yes';
    }

    async function tell(title: string, message?: string): Promise<void> {
      await device.ask({ title, message, choices: [], dismissLabel: common.ok });
    }

    function confirmDiscard(): Promise<boolean> {
      const { title, message, discard, stay } = common.unsaved;
      return confirm({ title, message, action: discard, destructive: true, dismissLabel: stay });
    }

    return { confirm, tell, confirmDiscard };
  }, [device, common]);
}
