import type { Grade } from '../../../domain/grades';
import type { Doubts } from '../../../domain/roster/entry';

/**
 * The grade, if only one of those that `text` could mean is left once `hint` has narrowed them.
 * Otherwise a doubt, unless the text is blank. A hint that contradicts the text is ignored.
 */
export function gradeDetails(
  text: string,
  possible: readonly Grade[],
  hint: readonly Grade[] = [],
): { grade: Grade | null; doubt: Doubts['grade'] } {
  const narrowed = possible.filter((grade) => hint.includes(grade));
  const options = narrowed.length > 0 ? narrowed : possible;
  const [only] = options;
  if (only && options.length === 1) return { grade: only, doubt: undefined };
  return { grade: null, doubt: text === '' ? undefined : { text, options } };
}
