import * as z from 'zod/mini';
import { GRADES } from '../../domain/grades';
import {
  MAX_CONSECUTIVE,
  MAX_LENGTH,
  MIN_REST,
  MINUTES_PER_TURN,
  REQUIRED,
  TURN_COUNT,
  type Range,
} from '../../domain/limits';
import { lengthOf } from '../../domain/names';
import { perRole, ROLES } from '../../domain/roles';

// The rules of each field, for forms and files alike. Where a person can break a rule, its message
// is a code for the form to put into words: required, tooLong, noRoles or noSlots.

const notBlank = z.refine<string>((text) => text.trim() !== '', 'required');

const atMost = (max: number) => z.refine<string>((text) => lengthOf(text.trim()) <= max, 'tooLong');

const wholeNumberIn = ({ min, max }: Range) => z.int().check(z.gte(min), z.lte(max));

export const memberFields = {
  name: z.string().check(notBlank, atMost(MAX_LENGTH.name)),
  reading: z.string(),
  grade: z.enum(GRADES),
  roles: z.array(z.enum(ROLES)).check(z.minLength(1, 'noRoles')),
  note: z.string(),
};

export const tableFields = {
  title: z.string().check(notBlank),
  eventDate: z.nullable(z.iso.date()),
  timing: z.object({
    start: z.iso.time({ precision: z.TimePrecision.Minute }),
    minutesPerTurn: wholeNumberIn(MINUTES_PER_TURN),
  }),
  turnLabel: z.string(),
};

export const ruleFields = {
  turnCount: wholeNumberIn(TURN_COUNT),
  required: z
    .object(perRole((role) => wholeNumberIn(REQUIRED[role])))
    .check(z.refine((required) => ROLES.some((role) => required[role] > 0), 'noSlots')),
  minRest: wholeNumberIn(MIN_REST),
  maxConsecutive: wholeNumberIn(MAX_CONSECUTIVE),
};

/** Forms keep these texts short. A file may hold longer ones, which is no reason to refuse it. */
export const typedFields = {
  reading: memberFields.reading.check(atMost(MAX_LENGTH.reading)),
  note: memberFields.note.check(atMost(MAX_LENGTH.note)),
  title: tableFields.title.check(atMost(MAX_LENGTH.title)),
  turnLabel: tableFields.turnLabel.check(atMost(MAX_LENGTH.turnLabel)),
};
