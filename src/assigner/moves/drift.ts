import { sumOf } from '../../domain/sum';
import type { Board } from '../board';
import type { Work } from '../effort';
import { pick } from '../random';
import { checkpoint, undoIfWorse } from '../steps';
import { exchange } from './exchange';
import { neediestFirst } from './repair';

const EFFORT_PER_SLOT = 25;

/**
 * Tries random exchanges, mostly for those below their share, and keeps each that does no harm.
 * They are cheap, and open the way for new chains.
 */
export function* drift(board: Board): Work {
  const { sections, random } = board;
  const ranked = neediestFirst(board, board.musicians);
  const mostlyLow = () => random() * random() * random();
  const end = board.effort + EFFORT_PER_SLOT * sumOf(sections, ({ size }) => size);
  while (board.effort < end) {
    const musician = pick(ranked, mostlyLow);
    const section = pick(sections, random);
    if (!musician || !section) return;
    const before = checkpoint(board);
    exchange(board, musician, section);
    undoIfWorse(board, before);
    board.effort += 5;
    yield;
  }
}
