import { useNavigation } from 'expo-router';
import { useState } from 'react';
import { toDraft } from '../../domain/drafts';
import type { RotationTable } from '../../domain/table';
import { useApp } from '../../state/app-context';
import { commitTable } from '../../state/table-actions';
import { useDialogs } from '../../ui/use-dialogs';
import { useStrings } from '../../ui/use-strings';
import { useRegenerate } from '../generation/use-regenerate';
import { toDetails, toRules, type FormValues } from './form-values';
import { RuleForm } from './rule-form';
import { useRuleForm } from './use-rule-form';

/** The title, date and times are saved as they are. Only changed rules make the turns anew. */
export function TableRulesScreen({ table }: { table: RotationTable }) {
  const app = useApp();
  const t = useStrings();
  const navigation = useNavigation();
  const { regenerateAs, search } = useRegenerate(table);
  const { confirm } = useDialogs();
  const [asOpened] = useState(table);
  const [start] = useState(() => toDraft(table, app.store));
  const { form, rulesChanged, detailsChanged, allowLeaving } = useRuleForm(start, search, save);

  async function save(values: FormValues): Promise<void> {
    // A tapped file can replace the table while its form is open.
    if (table !== asOpened && !(await confirm(t.common.overwrite))) return;
    const changed = { ...table, ...toDetails(values) };
    if (rulesChanged) {
      if (!(await regenerateAs({ ...changed, rules: toRules(values.rules) }))) return;
    } else if (detailsChanged) {
      commitTable(app, changed);
    }
    allowLeaving();
    navigation.goBack();
  }

  return (
    <RuleForm
      form={form}
      table={table}
      search={search}
      heading={t.setup.titleAndRules}
      action={rulesChanged ? t.generation.regenerate : t.common.save}
    />
  );
}
