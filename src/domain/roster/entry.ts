import type { Grade } from '../grades';
import type { Role } from '../roles';

export type Naming = Readonly<{ name: string; reading: string }>;

/** What a list says that the reader could not be sure of. Answering removes the doubt. */
export type Doubts = Readonly<{
  /** The name looks garbled, or may be several people's. */
  name?: boolean;
  /** What stands in each column that may hold the members' names. The entry's own name is blank. */
  whichName?: readonly Naming[];
  /** `options` are the grades that the text could mean. There are none if it names no grade. */
  grade?: Readonly<{ text: string; options: readonly Grade[] }>;
  /** Words or marks that were not understood. */
  roles?: string;
}>;

/** What a list says about one person. An empty value means that it says nothing. */
export type Details = Readonly<{
  name: string;
  reading: string;
  grade: Grade | null;
  roles: readonly Role[];
  inactive: boolean;
  doubts: Doubts;
}>;

export type Entry = Details &
  Readonly<{
    /** Unique within a roster. One row can hold several people. */
    id: string;
    /** The number that the organiser sees beside the row in her file. */
    row: number;
    /** The row as it was written. */
    source: string;
    /** A title, heading or remark, or a row that the organiser skipped. It can be put back. */
    leftOut: boolean;
  }>;

export const NO_DETAILS: Details = {
  name: '',
  reading: '',
  grade: null,
  roles: [],
  inactive: false,
  doubts: {},
};

/** Whether the list says anything of this person that marks them as a member. */
export function isDescribed({ grade, roles, doubts }: Details): boolean {
  return grade !== null || roles.length > 0 || Boolean(doubts.grade?.options.length);
}
