import { router, useIsFocused } from 'expo-router';
import { useState } from 'react';
import { causeOfGaps, gapsOf } from '../../domain/gaps';
import { countEmptySlots, hasPins, type RotationTable } from '../../domain/table';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Row } from '../../ui/layout';
import { RoleIcon } from '../../ui/role-icon';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useAnnouncement } from '../../ui/use-announcement';
import { useStrings } from '../../ui/use-strings';
import { WarningBar } from '../../ui/warning-bar';

type Props = { table: RotationTable };

/** A table's empty slots, a line for each role. A full table shows nothing. */
export function GapsNotice({ table }: Props) {
  const { common, generation } = useStrings();
  const [open, setOpen] = useState(false);
  const words = generation.gaps;
  const count = countEmptySlots(table.turns);
  const title = words.titles[causeOfGaps(table)](count);
  // Table detail lies beneath Table edit with the same notice.
  const isInFront = useIsFocused();
  useAnnouncement(isInFront && count > 0 ? title : undefined);
  if (count === 0) return null;

  const lines = gapsOf(table).map(({ role, turns }) => words.line(common.roles[role], turns));
  return (
    <>
      <WarningBar title={title} details={lines} maxLines={1} onPress={() => setOpen(true)} />
      {open && <GapsSheet table={table} onClose={() => setOpen(false)} />}
    </>
  );
}

function GapsSheet({ table, onClose }: Props & { onClose(): void }) {
  const { common, generation } = useStrings();
  const words = generation.gaps;

  function openRules() {
    onClose();
    router.navigate({ pathname: '/tables/[id]/rules', params: { id: table.id } });
  }

  const toRules = <Button kind="main" icon="rules" label={words.toRules} onPress={openRules} />;
  return (
    <Sheet title={words.title} footer={toRules} onClose={onClose}>
      <Card>
        {gapsOf(table).map(({ role, turns }) => (
          <Row key={role} gap="m">
            <RoleIcon role={role} />
            <Text variant="strong">{words.line(common.roles[role], turns)}</Text>
          </Row>
        ))}
      </Card>
      <Text>{words.whatNext[causeOfGaps(table)]}</Text>
      {hasPins(table) && <Text>{words.pinsKept}</Text>}
    </Sheet>
  );
}
