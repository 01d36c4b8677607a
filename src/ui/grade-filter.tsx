import { ScrollView, StyleSheet } from 'react-native';
import { gradesAmong, type Grade } from '../domain/grades';
import { Chip } from './chip';
import { SPACE } from './theme';
import { useStrings } from './use-strings';

type Props = {
  /** Only their grades are offered. */
  people: readonly { grade: Grade }[];
  /** Null shows every grade. */
  value: Grade | null;
  onChange(grade: Grade | null): void;
};

export function GradeFilter({ people, value, onChange }: Props) {
  const { common } = useStrings();
  // The chosen grade stays, even when its last member has gone, so that the filter is never unseen.
  const grades = gradesAmong(value ? [...people, { grade: value }] : people);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      <Chip
        role="radio"
        label={common.allGrades}
        checked={value === null}
        onPress={() => onChange(null)}
      />
      {grades.map((grade) => (
        <Chip
          key={grade}
          role="radio"
          label={common.grades[grade]}
          checked={grade === value}
          onPress={() => onChange(grade === value ? null : grade)}
        />
      ))}
    </ScrollView>
  );
}

// The strip runs under the screen's margins, so a cut-off chip shows that it scrolls.
const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACE.l },
  chips: { gap: SPACE.s, paddingHorizontal: SPACE.l },
});
