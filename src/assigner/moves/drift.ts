import { sumOf } from '../../domain/sum';
import type { Board } from '../board';
import type { Work } from '../effort';
import { pick } from '../random';
import { checkpoint, undoIfWorse } from '../steps';
import { exchange } from './exchange';
import { neediestFirst } from './repair';

/**
 * Tries one random exchange for every two slots, mostly for those below their share, and keeps
 * each that does no harm. They are cheap, and open the way for new chains.
 */
export function* drift(board: Board): Work {
  const { sections, random } = board;
  const ranked = neediestFirst(board);
  const mostlyLow = () => random() * random() * random();
  for (let left = sumOf(sections, ({ size }) => size) / 2; left > 0; left--) {
    const musician = pick(ranked, mostlyLow);
    const section = pick(sections, random);
    const before = checkpoint(board);
    if (musician && section) exchange(board, musician, section);
    undoIfWorse(board, before);
    board.effort += 5;
    yield;
  }
}
