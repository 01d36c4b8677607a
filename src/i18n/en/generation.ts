import type { GapCause } from '../../domain/gaps';
import type { DroppedPin } from '../../domain/pins';
import { counted, turnList } from './common';

export const generation = {
  searching: 'Looking for the best table…',

  regenerate: 'Regenerate',
  regenerated: 'The table was regenerated',
  confirm: {
    title: 'Regenerate this table?',
    message: 'Every turn is assigned again, which overwrites your edits. Pinned slots stay.',
    dropsPlaces: (turns: readonly number[]) =>
      `With fewer turns, you lose the ${turns.length === 1 ? 'place' : 'places'} noted for ${turnList(turns)}.`,
  },
  nobodyLeft: {
    title: 'Nobody is taking part',
    message: 'Choose at least one member in the rules.',
  },

  droppedPins: {
    title: (count: number) => `${counted(count, 'pin')} couldn't be kept`,
    line: (turn: number, role: string, name: string, reason: string) =>
      `Turn ${turn + 1}, ${role.toLowerCase()}: ${name} (${reason})`,
    reasons: {
      memberAway: 'away for this turn',
      memberGone: 'no longer taking part',
      slotGone: 'the slot is gone',
    } satisfies Record<DroppedPin['reason'], string>,
  },

  gaps: {
    title: 'Empty slots',
    titles: {
      unfillable: (count: number) => `${counted(count, 'slot')} can't be filled`,
      noneFound: (count: number) => `${counted(count, 'empty slot')}: no fuller table was found`,
      edited: (count: number) => counted(count, 'empty slot'),
    } satisfies Record<GapCause, unknown>,
    line: (role: string, turns: readonly number[]) => `${role}: ${turnList(turns)}`,
    whatNext: {
      unfillable: 'No table under these rules is fuller. Ease a rule, or include more players.',
      noneFound: 'A fuller table may exist. Try Regenerate, or ease a rule.',
      edited: 'Tap an empty slot in Edit to fill it. If nobody is free, ease a rule.',
    } satisfies Record<GapCause, string>,
    pinsKept: 'Pinned slots count as rules. Unpinning one and regenerating may help too.',
    toRules: 'Review the rules',
  },
};
