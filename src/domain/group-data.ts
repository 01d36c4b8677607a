import { MAX_MEMBERS, MAX_TABLES } from './limits';
import type { Member } from './member';
import type { RotationTable } from './table';

/** What a phone or a transfer file holds of a group. */
export type GroupData = Readonly<{ members: readonly Member[]; tables: readonly RotationTable[] }>;

export const NO_DATA: GroupData = { members: [], tables: [] };

/** The list that is longer than the app allows, if either is. */
export function exceededLimit(
  data: Record<keyof GroupData, readonly unknown[]>,
): keyof GroupData | null {
  if (data.members.length > MAX_MEMBERS) return 'members';
  return data.tables.length > MAX_TABLES ? 'tables' : null;
}
