import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { generateTable } from '../../assigner/generate';
import { blankTable, toDraft } from '../../domain/drafts';
import { MAX_TABLES } from '../../domain/limits';
import { useApp, useStore } from '../../state/app-context';
import { addTable, hasRoomForTable } from '../../state/table-actions';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { useDialogs } from '../../ui/use-dialogs';
import { useStrings } from '../../ui/use-strings';
import { useSearch } from '../generation/use-search';
import { toDetails, toRules, type FormValues } from './form-values';
import { RuleForm } from './rule-form';
import { useRuleForm } from './use-rule-form';

export function NewTableScreen() {
  const store = useStore();
  // Asked once, or making the last table that fits would flash the refusal.
  const [hasRoom] = useState(() => hasRoomForTable(store));
  if (!hasRoom) return <NoRoom />;
  return store.members.length > 0 ? <NewTableForm /> : <NoMembers />;
}

function NewTableForm() {
  const app = useApp();
  const { members, tables } = useStore();
  const { common, setup } = useStrings();
  const { tell } = useDialogs();
  const search = useSearch();
  const blank = useMemo(() => blankTable({ members, tables }), [members, tables]);
  const { form, allowLeaving } = useRuleForm(blank, search, generate);

  async function generate(values: FormValues): Promise<void> {
    const entered = { ...blank, ...toDetails(values), rules: toRules(values.rules) };
    const draft = toDraft(entered, app.store);
    if (draft.memberSnapshot.length === 0) return tell(setup.errors.noMembers);
    // A file may have been imported while the form was open.
    if (!hasRoomForTable(app.store)) return tell(setup.noRoom, common.tableLimit(MAX_TABLES));

    const plan = await search.run((seed) => generateTable(draft, seed));
    if (!plan) return;

    const params = { id: addTable(app, plan.table).id };
    allowLeaving();
    // Table detail takes the form's place, so that leaving Table edit leads there.
    router.replace({ pathname: '/tables/[id]', params });
    router.push({ pathname: '/tables/[id]/edit', params });
  }

  return (
    <RuleForm
      form={form}
      table={blank}
      search={search}
      heading={setup.newTable}
      action={setup.generate}
    />
  );
}

function NoMembers() {
  const { roster, setup } = useStrings();
  const { title, message, addOne } = setup.noMembers;
  const footer = (
    <>
      <Button label={addOne} onPress={() => router.navigate('/members/new')} />
      <Button
        kind="main"
        label={roster.title}
        onPress={() => router.navigate('/members/add-many')}
      />
    </>
  );
  return (
    <Screen title={setup.newTable} footer={footer}>
      <EmptyState title={title} message={message} />
    </Screen>
  );
}

function NoRoom() {
  const { common, setup } = useStrings();
  return (
    <Screen title={setup.newTable}>
      <EmptyState title={setup.noRoom} message={common.tableLimit(MAX_TABLES)}>
        <Button label={common.backToTables} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
