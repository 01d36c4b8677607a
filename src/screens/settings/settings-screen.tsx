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
import { useOpenFile } from '../import/use-open-file';
import { useExportAll } from './use-export-all';

export function SettingsScreen() {
  const { common, data } = useStrings();
  const { exportAll, work } = useExportAll();
  return (
    <Screen
      title={common.tabs.settings}
      footer={work.progress !== null && <WorkProgress label={data.exporting} work={work} />}
    >
      <Column gap="xl">
        <Appearance />
        <Files onExportAll={exportAll} />
        <Section title={data.privacy}>
          <Row gap="m">
            <Icon name="privacy" color="accent" />
            <Text variant="detail">{data.privacyStatement}</Text>
          </Row>
        </Section>
      </Column>
    </Screen>
  );
}

function Appearance() {
  const app = useApp();
  const { settings } = useStore();
  const { data } = useStrings();
  return (
    <Column gap="l">
      <Field label={data.theme}>
        <ChoiceChips
          label={data.theme}
          options={THEMES}
          labelOf={(theme) => data.themes[theme]}
          value={settings.theme}
          onChange={(theme) => changeSettings(app, { theme })}
        />
      </Field>
      <Field label={data.language}>
        <ChoiceChips
          label={data.language}
          options={LANGUAGES}
          labelOf={(language) => data.languages[language]}
          value={settings.language}
          onChange={(language) => changeSettings(app, { language })}
        />
      </Field>
    </Column>
  );
}

/** Both ways in take either kind of file: nobody has to know which one they were sent. */
function Files({ onExportAll }: { onExportAll(): Promise<void> }) {
  const { data, files } = useStrings();
  const openFile = useOpenFile();
  return (
    <>
      <Section holdsRows title={data.backup} hint={data.exportAllPrivate}>
        <ListRow
          icon="exportData"
          title={data.exportAll}
          detail={data.exportAllDetail}
          onPress={onExportAll}
        />
        <Divider />
        <ListRow
          icon="importData"
          title={data.importAll}
          detail={data.importAllDetail}
          onPress={openFile}
        />
      </Section>
      <Section holdsRows title={data.received}>
        <ListRow
          icon="openFile"
          title={files.openFile}
          detail={data.openFileDetail}
          onPress={openFile}
        />
      </Section>
    </>
  );
}
