import { answerGrade, answerName, answerRoles } from '../../domain/roster/answers';
import type { Entry } from '../../domain/roster/entry';
import type { Step } from '../../domain/roster/plan';
import type { Question } from '../../domain/roster/questions';
import { describeQuestion } from '../../i18n/roster-question';
import { Button } from '../../ui/button';
import { GradeField } from '../../ui/grade-field';
import { RolesField } from '../../ui/roles-field';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { useStrings } from '../../ui/use-strings';

type Props = { step: Step; onChange(entry: Entry): void; onClose(): void };

/** Edits one row. Each change goes into the draft at once, so closing the sheet loses nothing. */
export function EntrySheet({ step, onChange, onClose }: Props) {
  const t = useStrings();
  const { fields } = t.roster;
  const { entry } = step;
  const stored = 'stored' in step ? step.stored : undefined;

  function errorFor(...kinds: Question['kind'][]) {
    const question = step.kind === 'ask' && step.questions.find(({ kind }) => kinds.includes(kind));
    return question ? describeQuestion(question, t) : undefined;
  }

  /** Done vouches for the name and the roles as they stand, which settles any doubt about them. */
  function accept() {
    const named = entry.name === '' ? entry : answerName(entry, entry.name);
    onChange(entry.roles.length > 0 ? answerRoles(named, entry.roles) : named);
    onClose();
  }

  function skip() {
    onChange({ ...entry, leftOut: true });
    onClose();
  }

  const gradeError = errorFor('noGrade', 'unclearGrade');
  const rolesError = errorFor('noRoles', 'unclearRoles');
  const keptGrade = stored && !gradeError ? stored.grade : null;
  const keptRoles = stored && !rolesError ? stored.roles : [];

  return (
    <Sheet
      title={t.roster.row(entry.row)}
      onClose={onClose}
      footer={<Button kind="main" label={t.common.done} onPress={accept} />}
    >
      <Text variant="detail" color="muted" numberOfLines={4}>
        {entry.source}
      </Text>
      <TextField
        label={fields.name}
        error={errorFor('noName', 'whichName', 'longName', 'oddName', 'repeated', 'noRoom')}
        defaultValue={entry.name}
        onChangeText={(name) => onChange(answerName(entry, name))}
      />
      <TextField
        label={fields.reading}
        error={errorFor('longReading')}
        defaultValue={entry.reading}
        placeholder={stored?.reading}
        onChangeText={(reading) => onChange({ ...entry, reading: reading.trim() })}
      />
      <GradeField
        label={fields.grade}
        error={gradeError}
        value={entry.grade ?? keptGrade}
        onChange={(grade) => onChange(answerGrade(entry, grade))}
      />
      <RolesField
        label={fields.roles}
        error={rolesError}
        value={entry.roles.length > 0 ? entry.roles : keptRoles}
        onChange={(roles) => onChange(answerRoles(entry, roles))}
      />
      <Button kind="quiet" label={t.roster.answers.skipRow} onPress={skip} />
    </Sheet>
  );
}
