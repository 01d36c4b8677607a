import type { DroppedPin } from '../domain/pins';
import type { Strings } from './strings';
import type { TableNames } from './table-names';

/** A line for each pin, with why it was dropped. Take `nameOf` from the table that had the pins. */
export function droppedPinLines(
  pins: readonly DroppedPin[],
  nameOf: TableNames['nameOf'],
  t: Strings,
): string {
  const { line, reasons } = t.generation.droppedPins;
  return pins
    .map(({ turn, role, memberId, reason }) =>
      line(turn, t.common.roles[role], nameOf(memberId), reasons[reason]),
    )
    .join('\n');
}
