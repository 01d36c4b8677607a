import type { Grade } from './grades';
import type { Member } from './member';
import { nameKey } from './names';
import type { Role } from './roles';
import { withGrade } from './school-year';

/** What the organiser says of a member, as typed. */
export type MemberDetails = Readonly<{
  name: string;
  reading: string;
  grade: Grade;
  roles: readonly Role[];
  note: string;
  inactive: boolean;
}>;

export function newMember(details: MemberDetails, id: string, now: string): Member {
  return { id, ...asStored(details), createdAt: now, updatedAt: now };
}

export function withDetails(member: Member, details: MemberDetails, now: string): Member {
  return { ...withGrade(member, details.grade), ...asStored(details), updatedAt: now };
}

/** `ownId` is the member who is being renamed, and may keep their own name. */
export function isNameTaken(members: readonly Member[], name: string, ownId?: string): boolean {
  const key = nameKey(name);
  return members.some((member) => member.id !== ownId && nameKey(member.name) === key);
}

function asStored({ name, reading, grade, roles, note, inactive }: MemberDetails) {
  return {
    name: name.trim(),
    reading: reading.trim() || undefined,
    grade,
    roles,
    note: note.trim(),
    inactive: inactive || undefined,
  };
}
