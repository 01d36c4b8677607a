import { useIsFocused } from 'expo-router';
import { ScrollView, StyleSheet } from 'react-native';
import { useApp, useStore } from '../state/app-context';
import { dismissUnreadable, retryStorage } from '../state/storage-actions';
import { describeUnreadable } from '../state/storage/describe-unreadable';
import { Button } from './button';
import { Row } from './layout';
import { Notice } from './notice';
import { SPACE } from './theme';
import { useDialogs } from './use-dialogs';
import { useStrings } from './use-strings';

/** Says that saving or loading failed. Every screen has one, and only the front one speaks. */
export function StorageBanner() {
  const app = useApp();
  const t = useStrings();
  const { saveFailed, unreadable, unreadableDismissed } = useStore();
  const { tell } = useDialogs();
  const isInFront = useIsFocused();
  const loadFailed = unreadable.length > 0 && !unreadableDismissed;
  if (!isInFront || !(saveFailed || loadFailed)) return null;

  const { storage } = t;
  const retry = async () => {
    if (!(await retryStorage(app))) await tell(storage.stillFailing, storage.stillFailingAdvice);
  };

  return (
    <ScrollView style={styles.banner} contentContainerStyle={styles.margins} bounces={false}>
      <Notice
        tone="problem"
        title={saveFailed ? storage.notSaved : storage.notLoaded(describeUnreadable(unreadable, t))}
        message={saveFailed ? storage.notSavedAdvice : storage.notLoadedAdvice}
      >
        <Row wraps style={styles.buttons}>
          {!saveFailed && (
            <Button kind="quiet" label={storage.later} onPress={() => dismissUnreadable(app)} />
          )}
          <Button icon="regenerate" label={t.common.retry} onPress={retry} />
        </Row>
      </Notice>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // With large text it scrolls, rather than push the screen out of view.
  banner: { flexGrow: 0, flexShrink: 0, maxHeight: '55%' },
  margins: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.s },
  buttons: { justifyContent: 'flex-end' },
});
