import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { Member } from '../../domain/member';
import type { MemberDetails } from '../../domain/member-details';
import { tablesWithAnyOf } from '../../domain/table-search';
import { useApp } from '../../state/app-context';
import { deleteMember, updateMember } from '../../state/member-actions';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { CheckRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { useDialogs } from '../../ui/use-dialogs';
import { useStrings } from '../../ui/use-strings';
import { FieldsToCheck, MemberFields } from './member-fields';
import { useMemberForm } from './use-member-form';

export function EditMemberScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { store } = useApp();
  const words = useStrings().members.form;
  // Read once, so that the form stays as it is while it slides away after Delete.
  const [member] = useState(() => store.members.find((candidate) => candidate.id === id));

  if (member) return <EditMemberForm member={member} />;
  return (
    <Screen title={words.editTitle}>
      <EmptyState title={words.gone}>
        <Button label={words.backToMembers} onPress={() => router.dismissTo('/members')} />
      </EmptyState>
    </Screen>
  );
}

function EditMemberForm({ member }: { member: Member }) {
  const app = useApp();
  const { common, members: words } = useStrings();
  const { form, isChanged, submit, close } = useMemberForm(member);
  const { confirm, tell } = useDialogs();

  async function save(details: MemberDetails) {
    // A tapped file can change the member list while the form is open.
    const stored = app.store.members.find(({ id }) => id === member.id);
    if (!stored) return tell(words.form.gone);
    if (stored !== member && !(await confirm(common.overwrite))) return;
    // An unchanged member keeps their date, or they would win a merge over a real change.
    if (isChanged) updateMember(app, member.id, details);
    close();
  }

  return (
    <Screen
      title={words.form.editTitle}
      footer={
        <>
          <FieldsToCheck form={form} />
          <Button kind="main" label={common.save} onPress={() => submit(save)} />
        </>
      }
    >
      <MemberFields form={form} />
      <form.Field name="inactive">
        {({ state, handleChange }) => (
          <CheckRow
            title={words.inactive}
            detail={words.form.inactiveDetail}
            checked={state.value}
            onPress={() => handleChange(!state.value)}
          />
        )}
      </form.Field>
      <DeleteButton member={member} onDeleted={close} />
    </Screen>
  );
}

function DeleteButton({ member, onDeleted }: { member: Member; onDeleted(): void }) {
  const app = useApp();
  const t = useStrings();
  const words = t.members.form;
  const { confirm } = useDialogs();

  async function askAndDelete() {
    const tables = tablesWithAnyOf(app.store.tables, [member.id]).filter(
      ({ source }) => source === 'local',
    );
    const stays = words.staysInTables(tables.length, t.common.removed(member.name));
    const agreed = await confirm({
      title: words.deleteTitle(member.name),
      message: tables.length > 0 ? `${stays}\n${words.deleteMessage}` : words.deleteMessage,
      action: t.common.delete,
      destructive: true,
    });
    if (!agreed) return;
    deleteMember(app, member.id);
    onDeleted();
  }

  return <Button kind="destructive" icon="delete" label={words.delete} onPress={askAndDelete} />;
}
