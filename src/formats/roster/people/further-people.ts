import { isPlainlyGrade } from '../words/grade-words';
import { isNameField } from '../words/headings';
import { couldBeName } from '../words/name-words';
import { isPlainlyRoles } from '../words/role-words';
import type { Cell } from './cells';

/**
 * The cells of anyone who was typed past a row's known columns, as 髙橋 is in
 * "山田,5年,鉦,髙橋,6年,太鼓". They start at a name that has a second grade after it.
 */
export function cellsOfFurtherPeople(cells: readonly Cell[]): Cell[] {
  const start = cells.findIndex(
    (cell, i) =>
      isSpare(cell) &&
      describesAnother(cells.slice(i + 1), cells.slice(0, i)) &&
      isOnlyAName(cell.text),
  );
  return start === -1 ? [] : cells.slice(start);
}

function describesAnother(further: readonly Cell[], own: readonly Cell[]): boolean {
  if (!further.every((cell) => cell.heading === '' && isSpare(cell))) return false;
  if (!further.some(({ text }) => isPlainlyGrade(text))) return false;
  if (own.some(({ field, heading }) => field === 'grade' && heading !== '')) return true;
  // With no headings a second 2年 may be years of experience, so the roles must come twice too.
  return [own, further].every((cells) => cells.some(({ text }) => isPlainlyRoles(text)));
}

/** A column that was only guessed to hold roles, a reading or a school may be anyone's. */
function isSpare({ heading, field }: Cell): boolean {
  if (heading !== '') return field === null || field === 'other';
  return field !== 'grade' && field !== 'maybeName' && !isNameField(field);
}

function isOnlyAName(text: string): boolean {
  return couldBeName(text) && !isPlainlyGrade(text) && !isPlainlyRoles(text);
}
