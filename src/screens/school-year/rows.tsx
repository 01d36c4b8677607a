import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { Grade } from '../../domain/grades';
import type { Member } from '../../domain/member';
import { nextGrade, previousGrade } from '../../domain/school-year';
import { Chip } from '../../ui/chip';
import { Column, Row } from '../../ui/layout';
import { CheckRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { SPACE } from '../../ui/theme';
import { useStrings } from '../../ui/use-strings';

type AnswerProps = {
  member: Member;
  /** Undefined until the organiser has answered. */
  movesUp: boolean | undefined;
  onAnswer(memberId: string, movesUp: boolean): void;
};

export const PreschoolerRow = memo(function PreschoolerRow({
  member,
  movesUp,
  onAnswer,
}: AnswerProps) {
  const { common, members } = useStrings();
  const words = members.schoolYear;
  return (
    <Column style={styles.row}>
      <Text variant="strong">{member.name}</Text>
      <Row wraps role="radiogroup" aria-label={member.name}>
        <Chip
          fills
          role="radio"
          label={words.startsSchool}
          spokenLabel={common.labelled(member.name, words.startsSchool)}
          checked={movesUp === true}
          onPress={() => onAnswer(member.id, true)}
        />
        <Chip
          fills
          role="radio"
          label={words.staysInPreschool}
          spokenLabel={common.labelled(member.name, words.staysInPreschool)}
          checked={movesUp === false}
          onPress={() => onAnswer(member.id, false)}
        />
      </Row>
    </Column>
  );
});

export const PupilRow = memo(function PupilRow({ member, movesUp = true, onAnswer }: AnswerProps) {
  const { grades } = useStrings().common;
  const change = useChangeWords(member, member.grade, nextGrade(member.grade));
  const outcome = movesUp ? change.shown : grades[member.grade];
  return (
    <CheckRow
      title={member.name}
      spokenLabel={change.spoken}
      checked={movesUp}
      aside={<Text>{outcome}</Text>}
      onPress={() => onAnswer(member.id, !movesUp)}
    />
  );
});

export function MovedRow({ member }: { member: Member }) {
  const change = useChangeWords(member, previousGrade(member.grade), member.grade);
  return (
    <Row wraps accessible aria-label={change.spoken} style={[styles.row, styles.apart]}>
      <Text variant="strong">{member.name}</Text>
      <Text>{change.shown}</Text>
    </Row>
  );
}

function useChangeWords({ name }: Member, from: Grade, to: Grade) {
  const { common, members } = useStrings();
  const { grades } = common;
  return {
    shown: `${grades[from]} → ${grades[to]}`,
    spoken: common.list([name, members.schoolYear.change(grades[from], grades[to])]),
  };
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACE.m },
  apart: { justifyContent: 'space-between' },
});
