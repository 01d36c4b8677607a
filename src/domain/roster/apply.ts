import type { Member } from '../member';
import { withGrade } from '../school-year';
import type { Listed, Step } from './plan';

/** The members after the plan's additions and updates. Everyone else stays the very same value. */
export function applyPlan(
  members: readonly Member[],
  plan: readonly Step[],
  now: string,
  newId: () => string,
): Member[] {
  const byId = new Map(members.map((member) => [member.id, member]));
  for (const step of plan) {
    if (step.kind === 'add') {
      const id = newId();
      byId.set(id, { id, ...withoutBlanks(step.next), note: '', createdAt: now, updatedAt: now });
    } else if (step.kind === 'update') {
      const regraded = withGrade(step.stored, step.next.grade);
      byId.set(regraded.id, { ...regraded, ...withoutBlanks(step.next), updatedAt: now });
    }
  }
  return [...byId.values()];
}

function withoutBlanks({ reading, inactive, ...required }: Listed) {
  return { ...required, ...(reading ? { reading } : {}), ...(inactive ? { inactive } : {}) };
}
