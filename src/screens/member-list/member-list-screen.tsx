import { router } from 'expo-router';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_MEMBERS } from '../../domain/limits';
import type { Member } from '../../domain/member';
import { sortPeople } from '../../domain/names';
import { useApp, useStore } from '../../state/app-context';
import { hasRoomForMember } from '../../state/member-actions';
import { shareRoster } from '../../state/roster-actions';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/layout';
import { PeopleList } from '../../ui/people-list';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { SPACE } from '../../ui/theme';
import { useDialogs } from '../../ui/use-dialogs';
import { useSharing } from '../../ui/use-sharing';
import { useStrings } from '../../ui/use-strings';
import { MemberRow } from './member-row';

export function MemberListScreen() {
  const app = useApp();
  const { common, members: words } = useStrings();
  const { members } = useStore();
  const share = useSharing();
  const sorted = useMemo(() => sortPeople(members), [members]);
  const isEmpty = members.length === 0;

  return (
    <Screen
      title={common.tabs.members}
      scrolls={isEmpty}
      headerRight={
        !isEmpty && (
          <IconButton
            icon="share"
            label={words.exportCsv}
            onPress={() => share(() => shareRoster(app))}
          />
        )
      }
      footer={<AddButtons />}
    >
      {isEmpty ? (
        <EmptyState title={words.empty} message={words.emptyMessage} />
      ) : (
        <PeopleList
          people={sorted}
          renderPerson={(member) => <MemberRow member={member} />}
          renderActions={(shown) => <CountAndSchoolYear shown={shown} />}
        />
      )}
    </Screen>
  );
}

function CountAndSchoolYear({ shown }: { shown: readonly Member[] }) {
  const { common, members: words } = useStrings();
  const inactive = shown.filter((member) => member.inactive).length;
  return (
    <Row wraps style={styles.bar}>
      <Text variant="label" color="muted" style={styles.count}>
        {inactive > 0
          ? words.countWithInactive(shown.length, inactive)
          : common.memberCount(shown.length)}
      </Text>
      <Button
        kind="quiet"
        icon="schoolYear"
        label={words.schoolYear.title}
        onPress={() => router.navigate('/members/school-year')}
      />
    </Row>
  );
}

function AddButtons() {
  const { store } = useApp();
  const t = useStrings();
  const { tell } = useDialogs();

  function add() {
    return hasRoomForMember(store)
      ? router.navigate('/members/new')
      : tell(t.members.limit(MAX_MEMBERS));
  }

  return (
    <Row wraps>
      <Button
        fills
        icon="members"
        label={t.roster.title}
        onPress={() => router.navigate('/members/add-many')}
      />
      <Button fills kind="main" icon="add" label={t.members.add} onPress={add} />
    </Row>
  );
}

const styles = StyleSheet.create({
  // Takes back the quiet button's own padding, so that its words line up with the list.
  bar: { marginVertical: -SPACE.xs, marginRight: -SPACE.m },
  count: { flex: 1, minWidth: '25%' },
});
