import { aMember } from '../../test/support/builders';
import { moveUp, moveUpAgain, undoMoveUp, withGrade } from './school-year';

const MARCH = new Date(2027, 2, 25);
const APRIL = new Date(2027, 3, 8);
const NEXT_MARCH = new Date(2028, 2, 25);
const NOBODY = new Set<string>();

const gradesOf = (members) => members.map((member) => member.grade);
const inGrade = (grade) => aMember('Aoi', { grade });

test.each([
  ['Preschool', 'E1'],
  ['E1', 'E2'],
  ['E6', 'J1'],
  ['J3', 'H1'],
  ['H3', 'Adult'],
])('%s moves up to %s', (before, after) => {
  expect(gradesOf(moveUp([inGrade(before)], NOBODY, APRIL))).toEqual([after]);
});

test('an adult is left untouched', () => {
  expect(moveUp([inGrade('Adult')], NOBODY, APRIL)).toEqual([inGrade('Adult')]);
});

test('someone who stays is left untouched', () => {
  expect(moveUp([inGrade('Preschool')], new Set(['Aoi']), APRIL)).toEqual([inGrade('Preschool')]);
});

test('an inactive member grows older too', () => {
  const resting = aMember('Aoi', { grade: 'E3', inactive: true });

  expect(gradesOf(moveUp([resting], NOBODY, APRIL))).toEqual(['E4']);
});

test('moving up in March and again in April moves once', () => {
  const inMarch = moveUp([inGrade('E3')], NOBODY, MARCH);

  expect(gradesOf(moveUp(inMarch, NOBODY, APRIL))).toEqual(['E4']);
});

test('someone who joined after the others moved up is not moved that year', () => {
  const members = [...moveUp([inGrade('E3')], NOBODY, MARCH), aMember('Ben', { grade: 'E1' })];

  expect(gradesOf(moveUp(members, NOBODY, APRIL))).toEqual(['E4', 'E1']);
});

test('moving up in April allows moving up the next March', () => {
  const inApril = moveUp([inGrade('E3')], NOBODY, APRIL);

  expect(gradesOf(moveUp(inApril, NOBODY, NEXT_MARCH))).toEqual(['E5']);
});

test('moving up counts as a change, so that a merge keeps the new grade', () => {
  expect(moveUp([inGrade('E3')], NOBODY, APRIL)[0].updatedAt).toBe(APRIL.toISOString());
});

test('undo returns a new adult to H3, and leaves the other adults', () => {
  const moved = moveUp([inGrade('H3'), aMember('Ben', { grade: 'Adult' })], NOBODY, MARCH);

  expect(gradesOf(undoMoveUp(moved, APRIL))).toEqual(['H3', 'Adult']);
});

test('after an undo, everyone can move up again', () => {
  const undone = undoMoveUp(moveUp([inGrade('E3')], NOBODY, MARCH), MARCH);

  expect(gradesOf(moveUp(undone, NOBODY, APRIL))).toEqual(['E4']);
});

test('undo leaves a grade that was corrected since', () => {
  const [moved] = moveUp([inGrade('E3')], NOBODY, MARCH);

  expect(gradesOf(undoMoveUp([withGrade(moved, 'E6')], APRIL))).toEqual(['E6']);
});

test("undo leaves last year's move", () => {
  const moved = moveUp([inGrade('E3')], NOBODY, APRIL);

  expect(gradesOf(undoMoveUp(moved, NEXT_MARCH))).toEqual(['E4']);
});

test('undo after a second move leaves the first', () => {
  const once = moveUp([inGrade('E3'), aMember('Ben', { grade: 'E3' })], NOBODY, MARCH);
  const twice = moveUpAgain(once, new Set(['Ben']), APRIL);

  expect(gradesOf(undoMoveUp(twice, APRIL))).toEqual(['E4', 'E4']);
});
