import { MAX_SLOTS_PER_TURN } from './limits';
import { ROLES, type Role } from './roles';
import {
  countEmptySlots,
  type RotationTable,
  type Slot,
  type SlotAddress,
  type Turn,
} from './table';

// An edit that changes nothing, or can't be made, returns the very table that it was given, so
// that it leaves no step to undo.

export function slotAt(table: RotationTable, at: SlotAddress): Slot | undefined {
  return table.turns[at.turn]?.slots[at.slot];
}

/** Someone who is already in the turn changes places with the slot's occupant. */
export function placeMember(table: RotationTable, at: SlotAddress, id: string): RotationTable {
  if (!table.rules.memberIds.includes(id)) return table;
  const held = slotHeldBy(table, at.turn, id);
  return held ? swapSlots(table, at, held) : markEdited(table, seat(table, at, id));
}

export function clearSlot(table: RotationTable, at: SlotAddress): RotationTable {
  return markEdited(table, seat(table, at, null));
}

/** Exchanges two slots' occupants, unless that would give one of them two slots in a turn. */
export function swapSlots(table: RotationTable, a: SlotAddress, b: SlotAddress): RotationTable {
  const first = slotAt(table, a);
  const second = slotAt(table, b);
  if (!first || !second) return table;
  const doublesUp =
    slotHeldBy(table, b.turn, first.memberId) ?? slotHeldBy(table, a.turn, second.memberId);
  if (a.turn !== b.turn && doublesUp) return table;
  return markEdited(table, seat(seat(table, a, second.memberId), b, first.memberId));
}

export function hasRoomForSlot(turn: Turn): boolean {
  return turn.slots.length < MAX_SLOTS_PER_TURN;
}

/** Where `addSlot` puts a new slot: after the others of its role. */
export function newSlotPosition(turn: Turn, role: Role): number {
  const comesBefore = turn.slots.map((slot) => ROLES.indexOf(slot.role) <= ROLES.indexOf(role));
  return comesBefore.lastIndexOf(true) + 1;
}

export function addSlot(table: RotationTable, index: number, role: Role): RotationTable {
  const turn = table.turns[index];
  if (!turn || !hasRoomForSlot(turn)) return table;
  const slots = [...turn.slots];
  slots.splice(newSlotPosition(turn, role), 0, { role, memberId: null });
  return markEdited(table, withTurn(table, { ...turn, slots }));
}

/** True for a slot beyond the number that the rules ask of its role. */
export function isExtraSlot(table: RotationTable, at: SlotAddress): boolean {
  const role = slotAt(table, at)?.role;
  if (!role) return false;
  const earlier = table.turns[at.turn]?.slots.slice(0, at.slot) ?? [];
  return earlier.filter((slot) => slot.role === role).length >= table.rules.required[role];
}

export function removeSlot(table: RotationTable, at: SlotAddress): RotationTable {
  const turn = table.turns[at.turn];
  if (!turn || !isExtraSlot(table, at)) return table;
  const slots = turn.slots.filter((_, position) => position !== at.slot);
  return markEdited(table, withTurn(table, { ...turn, slots }));
}

/** The proof stands: the best of all tables is also the best of those that keep one of its slots. */
export function pinSlot(table: RotationTable, at: SlotAddress): RotationTable {
  const slot = slotAt(table, at);
  if (!slot || slot.memberId === null || slot.pinned) return table;
  return withSlot(table, at, { ...slot, pinned: true });
}

/** The proof is withdrawn: without the pin, a better table may exist. */
export function unpinSlot(table: RotationTable, at: SlotAddress): RotationTable {
  const slot = slotAt(table, at);
  if (!slot?.pinned) return table;
  return withoutProof(withSlot(table, at, { role: slot.role, memberId: slot.memberId }));
}

/** A blank text removes the label. Nobody moves, so the state and the proof stand. */
export function labelTurn(table: RotationTable, index: number, text: string): RotationTable {
  const turn = table.turns[index];
  const label = text.trim();
  if (!turn || label === (turn.label ?? '')) return table;
  return withTurn(table, label === '' ? { index, slots: turn.slots } : { ...turn, label });
}

/** The turn in which to see what an edit did: `inView` if it changed, or else the first that did. */
export function turnShowingChange(
  before: RotationTable,
  after: RotationTable,
  inView: number,
): number {
  if (after.turns[inView] !== before.turns[inView]) return inView;
  return after.turns.find((turn) => turn !== before.turns[turn.index])?.index ?? inView;
}

function slotHeldBy(table: RotationTable, turn: number, id: string | null): SlotAddress | null {
  const slot = table.turns[turn]?.slots.findIndex(({ memberId }) => memberId === id) ?? -1;
  return id === null || slot < 0 ? null : { turn, slot };
}

/** A pin holds one member in one slot, so it goes when they do. */
function seat(table: RotationTable, at: SlotAddress, memberId: string | null): RotationTable {
  const slot = slotAt(table, at);
  if (!slot || slot.memberId === memberId) return table;
  return withSlot(table, at, { role: slot.role, memberId });
}

/** A partial table stays partial for as long as it has an empty slot. */
function markEdited(before: RotationTable, after: RotationTable): RotationTable {
  if (after === before) return before;
  const stillPartial = before.state === 'partial' && countEmptySlots(after.turns) > 0;
  return { ...withoutProof(after), state: stillPartial ? 'partial' : 'edited' };
}

function withoutProof({ proof: _proof, ...table }: RotationTable): RotationTable {
  return table;
}

function withSlot(table: RotationTable, at: SlotAddress, slot: Slot): RotationTable {
  const turn = table.turns[at.turn];
  if (!turn) return table;
  const slots = turn.slots.map((other, position) => (position === at.slot ? slot : other));
  return withTurn(table, { ...turn, slots });
}

function withTurn(table: RotationTable, turn: Turn): RotationTable {
  const turns = table.turns.map((other) => (other.index === turn.index ? turn : other));
  return { ...table, turns };
}
