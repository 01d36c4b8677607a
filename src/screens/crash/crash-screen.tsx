import { router, useNavigation, type ErrorBoundaryProps } from 'expo-router';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { useAnnouncement } from '../../ui/use-announcement';
import { useStrings } from '../../ui/use-strings';
import { WorkProgress } from '../../ui/work-progress';
import { useExportAll } from '../files/use-export-all';

/** Takes the place of a screen that threw. The store and the other screens carry on. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { common, crash, settings } = useStrings();
  const { exportAll, work } = useExportAll();
  // A tab has nothing beneath it, and the tab bar is the way out.
  const canGoBack = useNavigation().getState()?.type === 'stack';
  useAnnouncement(crash.title);

  return (
    <Screen
      title={common.appName}
      footer={
        <>
          <WorkProgress label={settings.exporting} work={work} />
          <Button icon="exportData" label={settings.exportAll} onPress={exportAll} />
          {canGoBack ? (
            <Button kind="main" label={common.backToTables} onPress={() => router.dismissTo('/')} />
          ) : (
            <Button kind="main" label={common.retry} onPress={retry} />
          )}
        </>
      }
    >
      <EmptyState title={crash.title} message={crash.message} />
    </Screen>
  );
}
