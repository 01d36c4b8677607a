import {
  answerGrade,
  answerName,
  answerRoles,
  answerWhichName,
  joinRepeated,
} from '../../domain/roster/answers';
import type { Entry } from '../../domain/roster/entry';
import type { Question } from '../../domain/roster/questions';
import { roleList } from '../../i18n/role-list';
import { describeQuestion } from '../../i18n/roster-question';
import type { Strings } from '../../i18n/strings';
import { Button } from '../../ui/button';
import { waitOutDoubleTap } from '../../ui/double-tap';
import { Column, Row } from '../../ui/layout';
import { ProblemLine } from '../../ui/problem-line';
import { useOneAtATime } from '../../ui/use-one-at-a-time';
import { useStrings } from '../../ui/use-strings';
import type { ChangeEntries } from './use-draft';

type Props = {
  entry: Entry;
  questions: readonly Question[];
  onChange: ChangeEntries;
  onEdit(): void;
};

/** Each question with the answers that take one tap, then Edit and Leave out. */
export function Questions({ entry, questions, onChange, onEdit }: Props) {
  const t = useStrings();
  const { run } = useOneAtATime();
  const { spoken, edit, skip } = t.roster.answers;
  const labelled = (label: string) => ({
    label,
    spokenLabel: spoken(label, entry.name, entry.row),
  });

  async function answer(changed: readonly Entry[]) {
    onChange(changed);
    // The next question's answers move up under the finger.
    await waitOutDoubleTap();
  }

  return (
    <Column>
      {questions.map((question) => {
        const answers = answersTo(question, entry, t);
        return (
          <Column key={question.kind}>
            <ProblemLine text={describeQuestion(question, t)} />
            {answers.length > 0 && (
              <Row wraps>
                {answers.map(({ label, changed }) => (
                  <Button
                    key={label}
                    {...labelled(label)}
                    onPress={() => run(() => answer(changed))}
                    fills
                  />
                ))}
              </Row>
            )}
          </Column>
        );
      })}
      <Row wraps>
        <Button kind="quiet" icon="edit" {...labelled(edit)} onPress={onEdit} fills />
        <Button
          kind="quiet"
          icon="subtract"
          {...labelled(skip)}
          onPress={() => onChange([{ ...entry, leftOut: true }])}
          fills
        />
      </Row>
    </Column>
  );
}

function answersTo(question: Question, entry: Entry, t: Strings) {
  const { nameIsRight, only } = t.roster.answers;
  const { name, roles } = entry;
  switch (question.kind) {
    case 'oddName':
      return [{ label: nameIsRight, changed: [answerName(entry, name)] }];
    case 'whichName':
      return question.options.map((naming) => ({
        label: naming.name,
        changed: [answerWhichName(entry, naming)],
      }));
    case 'repeated':
      return answersToRepeat(question.first, entry, t);
    case 'unclearGrade':
      return question.options.map((grade) => ({
        label: t.common.grades[grade],
        changed: [answerGrade(entry, grade)],
      }));
    case 'unclearRoles':
      if (roles.length === 0) return [];
      return [{ label: only(roleList(roles, t)), changed: [answerRoles(entry, roles)] }];
    default:
      return [];
  }
}

function answersToRepeat(first: Entry, entry: Entry, t: Strings) {
  const { useThisRow, onePerson } = t.roster.answers;
  const replace = { label: useThisRow, changed: [{ ...first, leftOut: true }] };
  const joined = joinRepeated(first, entry);
  if (!joined) return [replace];
  const label = onePerson(roleList(joined.roles, t));
  return [{ label, changed: [joined, { ...entry, leftOut: true }] }, replace];
}
