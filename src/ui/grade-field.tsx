import { StyleSheet } from 'react-native';
import type { Grade } from '../domain/grades';
import { Chip } from './chip';
import { Field, type FieldWords } from './field';
import { Column, Row } from './layout';
import { useStrings } from './use-strings';

/** Rows by school, each in halves, so that a narrow screen breaks a row evenly. */
const ROWS: Grade[][][] = [
  [
    ['E1', 'E2', 'E3'],
    ['E4', 'E5', 'E6'],
  ],
  [
    ['J1', 'J2', 'J3'],
    ['H1', 'H2', 'H3'],
  ],
  [['Preschool'], ['Adult']],
];

type Props = FieldWords & {
  value: Grade | null;
  onChange(grade: Grade): void;
};

export function GradeField({ value, onChange, ...words }: Props) {
  const { grades } = useStrings().common;
  const chip = (grade: Grade) => (
    <Chip
      key={grade}
      fills
      role="radio"
      label={grades[grade]}
      checked={grade === value}
      onPress={() => onChange(grade)}
    />
  );
  return (
    <Field {...words}>
      <Column role="radiogroup" aria-label={words.label}>
        {ROWS.map((halves) => (
          <Row key={halves.join()} wraps>
            {halves.map((half) => (
              <Row key={half.join()} style={styles.half}>
                {half.map(chip)}
              </Row>
            ))}
          </Row>
        ))}
      </Column>
    </Field>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, minWidth: '48%' } });
