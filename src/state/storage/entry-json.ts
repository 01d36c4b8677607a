import * as z from 'zod/mini';
import type { Member } from '../../domain/member';
import { LANGUAGES, LIST_SORTS, THEMES } from '../../domain/settings';
import type { RotationTable } from '../../domain/table';
import type { Entry } from './entries';

/** The version of the stored values. One of a later version counts as unreadable, and is kept. */
const VERSION = 1;

export function entryToJson({ kind, value }: Entry): string {
  return JSON.stringify({
    kind,
    version: VERSION,
    value: kind === 'bookmarks' ? [...value] : value,
  });
}

/**
 * Members and tables were checked field by field on their way in. Doing that again for every slot
 * would take most of start-up, so here only their outline is checked.
 */
function outlined<T>(outline: z.ZodMiniType) {
  return z.custom<T>((value) => outline.safeParse(value).success);
}

const list = z.custom(Array.isArray);
const dated = { id: z.string(), updatedAt: z.string() };

const members = outlined<Member[]>(z.array(z.object({ ...dated, name: z.string(), roles: list })));

const table = outlined<RotationTable>(
  z.object({
    ...dated,
    title: z.string(),
    rules: z.object({ memberIds: list, forbiddenPairs: list }),
    turns: list,
    memberSnapshot: list,
  }),
);

const settings = z.object({
  theme: z.enum(THEMES),
  language: z.enum(LANGUAGES),
  listSort: z.enum(LIST_SORTS),
});

const bookmarks = z.pipe(
  z.array(z.tuple([z.string(), z.object({ turn: z.int(), memberId: z.optional(z.string()) })])),
  z.transform((pairs) => new Map(pairs)),
);

const version = z.literal(VERSION);

const storedEntry = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('members'), version, value: members }),
  z.object({ kind: z.literal('table'), version, value: table }),
  z.object({ kind: z.literal('settings'), version, value: settings }),
  z.object({ kind: z.literal('bookmarks'), version, value: bookmarks }),
]);

/** Throws unless `json` came from `entryToJson`. */
export function entryFromJson(json: string): Entry {
  return storedEntry.parse(JSON.parse(json));
}
