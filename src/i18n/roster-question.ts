import type { Question } from '../domain/roster/questions';
import type { Strings } from './strings';

export function describeQuestion(question: Question, { roster }: Strings): string {
  switch (question.kind) {
    case 'whichName':
      return roster.whichName(question.options.map(({ name }) => name));
    case 'repeated':
      return roster.repeated(question.first.row);
    case 'unclearGrade':
    case 'unclearRoles':
      return roster[question.kind](question.text);
    default:
      return roster.questions[question.kind];
  }
}
