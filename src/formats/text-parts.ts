import { timeAndPlace } from '../domain/line-up';
import type { RotationTable, Turn } from '../domain/table';
import type { Strings } from '../i18n/strings';
import type { TableNames } from '../i18n/table-names';

export function nameOrGap(memberId: string | null, { nameOf }: TableNames, t: Strings): string {
  return memberId === null ? t.share.gap : nameOf(memberId);
}

export function turnHeading(table: RotationTable, turn: Turn, t: Strings): string {
  return `■ ${t.common.turn(turn.index)} ${timeAndPlace(table, turn)}`.trimEnd();
}

/** Ends with when the table was last changed, since a chat may hold several versions of it. */
export function chatMessage(table: RotationTable, paragraphs: string[][], t: Strings): string {
  const heading = table.eventDate ? [table.title, t.common.day(table.eventDate)] : [table.title];
  const ending = [t.common.lastChanged(t.common.moment(table.updatedAt))];
  return [heading, ...paragraphs, ending].map((lines) => lines.join('\n')).join('\n\n');
}
