import { common, turnList } from './common';

export const table = {
  pager: {
    slider: 'Turn',
    position: (turn: number, count: number) => `Turn ${turn + 1} / ${count}`,
    spokenPosition: (turn: number, count: number) => `Turn ${turn + 1} of ${count}`,
    previous: 'Previous turn',
    next: 'Next turn',
  },
  pinned: 'Pinned',
  edited: 'Edited',
  brokenIn: (turns: readonly number[]) => `Rules broken in ${turnList(turns)}`,
  showAll: (count: number) => `Show all ${count}`,
  undone: 'Undone',
  redone: 'Redone',

  actions: {
    edit: 'Edit',
    share: 'Share',
    pdf: 'PDF',
    exportPdf: 'Export PDF',
    now: 'Now',
  },

  edit: {
    title: 'Edit table',
    hint: 'Tap a slot. Edits are saved at once.',
    slotHint: 'Changes who plays here',
    addSlot: 'Add a slot',
    addSlotOf: (role: string) => `Add a slot: ${role}`,
  },

  picker: {
    pin: 'Pin',
    unpin: 'Unpin',
    swap: 'Swap turns',
    clear: 'Clear slot',
    remove: 'Remove slot',
    count: common.turnCount,
    plays: (turns: readonly number[]) => (turns.length === 0 ? 'not playing yet' : turnList(turns)),
    inTurn: 'Already in this turn: tap to swap',
  },

  swap: {
    hint: 'Choose a slot in another turn. The two change places.',
    nobody: 'There is no slot to swap with',
    back: 'Pick a member instead',
  },

  label: {
    button: 'Place',
    add: 'Add a place',
    change: 'Change the place',
    field: 'Place or short note',
    example: 'e.g. Shrine gate',
    hint: 'It shows wherever this turn does, on the PDF too.',
  },

  warning: {
    breaksRule: 'This breaks a rule',
    removesPin: 'This removes a pin',
    breach: (name: string, rule: string, turns: readonly number[]) =>
      `${name}: ${rule} (${turnList(turns)})`,
    lostPin: (name: string, turn: number) => `${name} will be unpinned from ${turnList([turn])}`,
    override: 'Change anyway',
  },

  /** What a screen reader says once an edit is made. */
  done: {
    placed: (name: string) => `${name} placed`,
    swapped: 'Swapped',
    cleared: 'Slot cleared',
    added: 'Slot added',
    removed: 'Slot removed',
    pinned: 'Pinned',
    unpinned: 'Unpinned',
    labelled: 'Place saved',
  },
};
