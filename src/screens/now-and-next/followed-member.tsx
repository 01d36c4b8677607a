import { StyleSheet } from 'react-native';
import { placementsOf, timeAndPlace } from '../../domain/line-up';
import type { Person } from '../../domain/member';
import type { RotationTable } from '../../domain/table';
import type { Strings } from '../../i18n/strings';
import { Card } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { SPACE } from '../../ui/theme';
import { useStrings } from '../../ui/use-strings';

type Props = { table: RotationTable; turn: number; person: Person | undefined; onPress(): void };

/** When the chosen member is next on, or an invitation to choose one. */
export function FollowedMember({ table, turn, person, onPress }: Props) {
  const t = useStrings();
  const { prompt, promptDetail } = t.day.follow;
  const words = person ? whenOn(table, turn, person, t) : { title: prompt, detail: promptDetail };
  return (
    <Card style={styles.card}>
      <ListRow icon="member" {...words} onPress={onPress} />
    </Card>
  );
}

function whenOn(table: RotationTable, current: number, { id, name }: Person, t: Strings) {
  const words = t.day.follow;
  const placements = placementsOf(table, id);
  const isOn = placements.some(({ turn }) => turn.index === current);
  const next = placements.find(({ turn }) => turn.index > current);
  if (!next) {
    return isOn
      ? { title: words.onNow(name), detail: words.lastOne }
      : { title: words.noMore(name) };
  }

  const { turn, role } = next;
  const parts = [t.common.turn(turn.index), timeAndPlace(table, turn), t.common.roles[role]];
  const detail = t.common.list(parts.filter(Boolean));
  return isOn
    ? { title: words.onNow(name), detail: words.after(detail) }
    : { title: words.onIn(name, turn.index - current), detail };
}

const styles = StyleSheet.create({ card: { paddingVertical: 0, paddingHorizontal: SPACE.m } });
