import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_MEMBERS } from '../../domain/limits';
import type { Member } from '../../domain/member';
import { useApp } from '../../state/app-context';
import { addMember, hasRoomForMember } from '../../state/member-actions';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { useAnnouncement } from '../../ui/use-announcement';
import { useDialogs } from '../../ui/use-dialogs';
import { useStrings } from '../../ui/use-strings';
import { FieldsToCheck, MemberFields } from './member-fields';
import { useMemberForm } from './use-member-form';

export function NewMemberScreen() {
  const [previous, setPrevious] = useState<Member>();
  return <NewMemberForm key={previous?.id} previous={previous} onAddAnother={setPrevious} />;
}

type Props = { previous?: Member; onAddAnother(added: Member): void };

function NewMemberForm({ previous, onAddAnother }: Props) {
  const app = useApp();
  const { common, members: words } = useStrings();
  const { tell } = useDialogs();
  // Lists go by grade, so the next member is usually like the one before.
  const { form, submit, close } = useMemberForm({ grade: previous?.grade, roles: previous?.roles });
  const confirmation = previous && words.form.added(previous.name);
  useAnnouncement(confirmation);

  function saveAnd(goOn: (added: Member) => void) {
    return submit((details) =>
      hasRoomForMember(app.store) ? goOn(addMember(app, details)) : tell(words.limit(MAX_MEMBERS)),
    );
  }

  return (
    <Screen
      title={words.form.newTitle}
      footer={
        <>
          <FieldsToCheck form={form} />
          {/* One row at any width, to leave room for the form above the keyboard. */}
          <Row style={styles.buttons}>
            <Row fills>
              <Button
                fills
                label={words.form.saveAndAddAnother}
                onPress={() => saveAnd(onAddAnother)}
              />
            </Row>
            <Row style={styles.save}>
              <Button fills kind="main" label={common.save} onPress={() => saveAnd(close)} />
            </Row>
          </Row>
        </>
      }
    >
      {confirmation && <Notice tone="success" title={confirmation} />}
      <MemberFields form={form} focusesName />
    </Screen>
  );
}

const styles = StyleSheet.create({ buttons: { alignItems: 'stretch' }, save: { minWidth: '32%' } });
