import { LANGUAGES, THEMES } from '../../domain/settings';
import { useApp, useStore } from '../../state/app-context';
import { changeSettings } from '../../state/settings-actions';
import { Section } from '../../ui/card';
import { ChoiceChips } from '../../ui/chip';
import { Divider } from '../../ui/divider';
import { Field } from '../../ui/field';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useStrings } from '../../ui/use-strings';
import { WorkProgress } from '../../ui/work-progress';
import { useExportAll } from '../files/use-export-all';
import { useOpenFile } from '../files/use-open-file';

export function SettingsScreen() {
  const { common, settings: words } = useStrings();
  const { exportAll, work } = useExportAll();
  return (
    <Screen
      title={common.tabs.settings}
      footer={work.progress !== null && <WorkProgress label={words.exporting} work={work} />}
    >
      <Column gap="xl">
        <Appearance />
        <Files onExportAll={exportAll} />
        <Section title={words.privacy}>
          <Row gap="m">
            <Icon name="privacy" color="accent" />
            <Text variant="detail">{words.privacyStatement}</Text>
          </Row>
        </Section>
      </Column>
    </Screen>
  );
}

function Appearance() {
  const app = useApp();
  const { settings } = useStore();
  const words = useStrings().settings;
  return (
    <Column gap="l">
      <Field label={words.theme}>
        <ChoiceChips
          label={words.theme}
          options={THEMES}
          labelOf={(theme) => words.themes[theme]}
          value={settings.theme}
          onChange={(theme) => changeSettings(app, { theme })}
        />
      </Field>
      <Field label={words.language}>
        <ChoiceChips
          label={words.language}
          options={LANGUAGES}
          labelOf={(language) => words.languages[language]}
          value={settings.language}
          onChange={(language) => changeSettings(app, { language })}
        />
      </Field>
    </Column>
  );
}

/** Both ways in take either kind of file: nobody has to know which one they were sent. */
function Files({ onExportAll }: { onExportAll(): Promise<void> }) {
  const { files, settings: words } = useStrings();
  const openFile = useOpenFile();
  return (
    <>
      <Section holdsRows title={words.backup} hint={words.exportAllPrivate}>
        <ListRow
          icon="exportData"
          title={words.exportAll}
          detail={words.exportAllDetail}
          onPress={onExportAll}
        />
        <Divider />
        <ListRow
          icon="importData"
          title={words.importAll}
          detail={words.importAllDetail}
          onPress={openFile}
        />
      </Section>
      <Section holdsRows title={words.received}>
        <ListRow
          icon="openFile"
          title={files.openFile}
          detail={words.openFileDetail}
          onPress={openFile}
        />
      </Section>
    </>
  );
}
