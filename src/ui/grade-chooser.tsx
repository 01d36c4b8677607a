import { GRADES, type Grade } from '../domain/grades';
import { Chip } from './chip';
import { Column, Row } from './layout';
import { useStrings } from './use-strings';

/** Each starts a row of its own, so that a grade is found by its school. */
const FIRST_IN_ROW: readonly Grade[] = ['Preschool', 'E1', 'J1', 'Adult'];

const ROWS = FIRST_IN_ROW.map((first) => GRADES.indexOf(first)).map((start, row, starts) =>
  GRADES.slice(start, starts[row + 1]),
);

type Props = {
  /** Names the group for screen readers. */
  label: string;
  value: Grade | null;
  onChange(grade: Grade): void;
};

export function GradeChooser({ label, value, onChange }: Props) {
  const { grades } = useStrings().common;
  return (
    <Column role="radiogroup" aria-label={label}>
      {ROWS.map((row) => (
        <Row key={row[0]} wraps>
          {row.map((grade) => (
            <Chip
              key={grade}
              role="radio"
              label={grades[grade]}
              checked={grade === value}
              onPress={() => onChange(grade)}
            />
          ))}
        </Row>
      ))}
    </Column>
  );
}
