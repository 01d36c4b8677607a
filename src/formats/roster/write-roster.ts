import type { Member } from '../../domain/member';
import { sortPeople } from '../../domain/names';
import type { Strings } from '../../i18n/strings';
import { toCsv } from '../csv';

/** The members as CSV that `readRosterText` reads back. Notes are private, and are left out. */
export function writeRoster(members: readonly Member[], { common, roster }: Strings): string {
  const { name, reading, grade, roles, inactive } = roster.fields;
  const rows = sortPeople(members).map((member) => [
    member.name,
    member.reading ?? '',
    common.grades[member.grade],
    common.list(member.roles.map((role) => common.roles[role])),
    member.inactive ? '○' : '',
  ]);
  return toCsv([[name, reading, grade, roles, inactive], ...rows]);
}
