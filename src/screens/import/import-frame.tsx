import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { useStrings } from '../../ui/use-strings';
import { useLeaveOnce } from '../navigation/use-leave-once';

type Props = {
  /** The buttons above Cancel. */
  actions?: ReactNode;
  /** An import is under way, and can't be cancelled any more. */
  busy?: boolean;
  children: ReactNode;
};

export function ImportFrame({ actions, busy, children }: Props) {
  const { common, files } = useStrings();
  const leave = useLeaveOnce();
  const cancel = () => leave(() => (router.canGoBack() ? router.back() : router.replace('/')));

  return (
    <Screen
      title={files.title}
      footer={
        <>
          {actions}
          <Button kind="quiet" label={common.cancel} disabled={busy} onPress={cancel} />
        </>
      }
    >
      {children}
    </Screen>
  );
}
