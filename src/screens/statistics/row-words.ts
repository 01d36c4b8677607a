import type { StandOutReason } from '../../assigner/advice/stand-outs';
import { ROLES } from '../../domain/roles';
import { standsOut, type MemberStatistics } from '../../domain/statistics';
import type { Strings } from '../../i18n/strings';

/** One decimal, with a sign unless it rounds to nothing. */
export function signed(deviation: number): string {
  const size = Math.abs(deviation).toFixed(1);
  if (size === '0.0') return size;
  return deviation > 0 ? `+${size}` : `−${size}`;
}

/** For screen readers, and for text too large for columns. */
export function countsInWords(
  counts: MemberStatistics,
  { common, statistics: words }: Strings,
): string[] {
  return [
    `${words.total} ${counts.total}`,
    ...ROLES.map((role) => `${common.roles[role]} ${counts.byRole[role]}`),
    `${words.rests} ${counts.rests}`,
    `${words.deviation} ${signed(counts.deviation)}`,
  ];
}

export function notesOn(
  counts: MemberStatistics,
  reason: StandOutReason | undefined,
  t: Strings,
): string[] {
  const words = t.statistics;
  const notes = [];
  if (standsOut(counts)) notes.push(counts.deviation > 0 ? words.aboveShare : words.belowShare);
  if (counts.away > 0) notes.push(words.awayFor(counts.away));
  if (counts.playedElsewhere > 0) notes.push(words.playedElsewhere(counts.playedElsewhere));
  if (reason) notes.push(reasonText(reason, t));
  return notes;
}

function reasonText(reason: StandOutReason, { common, statistics: { reasons } }: Strings): string {
  if (!('roles' in reason)) return reasons[reason.kind];
  const roles = reason.roles.map((role) => common.roles[role]);
  return reasons[reason.kind](roles, reason.players, reason.slots);
}
