import { router, useIsFocused } from 'expo-router';
import { useState } from 'react';
import { causeOfGaps, gapsOf } from '../../domain/gaps';
import { countEmptySlots, type RotationTable } from '../../domain/table';
import { Button } from '../../ui/button';
import { useAnnouncement } from '../../ui/use-announcement';
import { useStrings } from '../../ui/use-strings';
import { WarningBar } from './warning-bar';

/** A table's empty slots, a line for each role. A full table shows nothing. */
export function GapsNotice({ table }: { table: RotationTable }) {
  const { common, generation } = useStrings();
  const [open, setOpen] = useState(false);
  const words = generation.gaps;
  const count = countEmptySlots(table.turns);
  const title = words.titles[causeOfGaps(table)](count);
  // Table detail lies beneath Table edit with the same notice.
  useAnnouncement(useIsFocused() && count > 0 ? title : undefined);
  if (count === 0) return null;

  const lines = gapsOf(table).map(({ role, turns }) => words.line(common.roles[role], turns));

  function openRules() {
    setOpen(false);
    router.navigate({ pathname: '/tables/[id]/rules', params: { id: table.id } });
  }

  return (
    <WarningBar
      title={title}
      details={lines}
      maxLines={open ? undefined : 1}
      expanded={open}
      onPress={() => setOpen(!open)}
    >
      {open && <Button kind="quiet" icon="rules" label={words.toRules} onPress={openRules} />}
    </WarningBar>
  );
}
