import { bestFigures, compareFigures, figuresOf } from '../../test/support/brute-force';
import { forTinyDrafts } from '../../test/support/tiny-groups';
import { finish } from '../domain/long-work';
import { violationsOf } from '../domain/violations';
import { firstTable } from './first-pass';
import { generateTable } from './generate';

const generate = (draft, seed) => finish(generateTable(draft, seed)).table;
const pinsOf = ({ turns }) => turns.map(({ slots }) => slots.filter((slot) => slot.pinned));

test('no rule is broken but those that the pins broke already', () => {
  forTinyDrafts((draft, seed) => {
    expect(violationsOf(generate(draft, seed))).toEqual(violationsOf(draft));
  });
});

test('every pin is kept, even an override', () => {
  forTinyDrafts((draft, seed) => {
    expect(pinsOf(generate(draft, seed))).toEqual(pinsOf(draft));
  });
});

test('the table is never worse than that of the first pass', () => {
  forTinyDrafts((draft, seed) => {
    const first = figuresOf(firstTable(draft, seed));

    expect(compareFigures(figuresOf(generate(draft, seed)), first)).toBeLessThanOrEqual(0);
  });
});

test('the table is as full and as fair as the best that brute force finds', () => {
  forTinyDrafts((draft, seed) => {
    expect(figuresOf(generate(draft, seed))).toEqual(bestFigures(draft));
  });
});
