import { Fragment } from 'react';
import { placementsOf, timeAndPlace, type Placement } from '../../domain/line-up';
import type { Person } from '../../domain/member';
import { perRole, ROLES } from '../../domain/roles';
import type { RotationTable } from '../../domain/table';
import { RoleBadge } from '../../ui/badge';
import { Card } from '../../ui/card';
import { Divider } from '../../ui/divider';
import { EmptyState } from '../../ui/empty-state';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { useStrings } from '../../ui/use-strings';
import { goToTurn } from '../navigation/go-to-turn';

export function MemberTurns({ table, person }: { table: RotationTable; person: Person }) {
  const { common, statistics: words } = useStrings();
  const placements = placementsOf(table, person.id);
  const counts = perRole((role) => placements.filter((placed) => placed.role === role).length);

  return (
    <>
      <Column gap="xs">
        <Text role="heading" variant="name">
          {person.name}
        </Text>
        <Text color="muted">
          {common.grades[person.grade]} · {words.turnsPlayed(placements.length)}
        </Text>
        <Row wraps gap="xs">
          {ROLES.filter((role) => counts[role] > 0).map((role) => (
            <RoleBadge key={role} role={role} count={counts[role]} />
          ))}
        </Row>
      </Column>
      {placements.length === 0 ? (
        <EmptyState title={words.noTurns} />
      ) : (
        <Card holdsRows>
          {placements.map((placement, position) => (
            <Fragment key={placement.turn.index}>
              {position > 0 && <Divider />}
              <TurnRow table={table} {...placement} />
            </Fragment>
          ))}
        </Card>
      )}
    </>
  );
}

function TurnRow({ table, turn, role }: Placement & { table: RotationTable }) {
  const { common } = useStrings();
  const title = common.turn(turn.index);
  const when = timeAndPlace(table, turn);
  return (
    <ListRow
      title={title}
      detail={when}
      spokenLabel={common.list([title, when, common.roles[role]].filter(Boolean))}
      aside={<RoleBadge role={role} />}
      onPress={() => goToTurn(table.id, turn.index)}
    />
  );
}
