import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { Step } from '../../domain/roster/plan';
import { Badge, RoleBadge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACE } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useStrings } from '../../ui/use-strings';
import { useTheme } from '../../ui/use-theme';
import { Questions } from './questions';
import { StepBadge } from './step-badge';
import { changeLines, showsValues, spokenStep } from './step-words';
import type { ChangeEntries } from './use-draft';

type Props = { step: Step; onChange: ChangeEntries; onEdit(entryId: string): void };

/** Every answer makes a new plan, so a card compares its step by value. */
export const StepCard = memo(
  function StepCard(props: Props) {
    return props.step.kind === 'leftOut' ? <LeftOutCard {...props} /> : <PersonCard {...props} />;
  },
  (a, b) =>
    a.onChange === b.onChange &&
    a.onEdit === b.onEdit &&
    JSON.stringify(a.step) === JSON.stringify(b.step),
);

function PersonCard({ step, onChange, onEdit }: Props) {
  const t = useStrings();
  const { colors } = useTheme();
  const { entry } = step;
  const edit = () => onEdit(entry.id);

  return (
    <Card style={[styles.card, step.kind === 'ask' && { borderColor: colors.problem }]}>
      <Touchable label={spokenStep(step, t)} onPress={edit} style={styles.body}>
        <Row wraps style={styles.top}>
          <Column gap="xxs" style={styles.name}>
            <Text variant="strong" numberOfLines={4}>
              {entry.name || t.roster.unnamed}
            </Text>
            <Text variant="caption" color="muted" numberOfLines={4}>
              {[t.roster.row(entry.row), entry.reading].filter(Boolean).join(' · ')}
            </Text>
          </Column>
          {step.kind !== 'ask' && <StepBadge kind={step.kind} />}
        </Row>
        {showsValues(step) && (entry.grade || entry.roles.length > 0) && (
          <Row gap="xs" wraps>
            {entry.grade && <Badge text={t.common.grades[entry.grade]} />}
            {entry.roles.map((role) => (
              <RoleBadge key={role} role={role} />
            ))}
          </Row>
        )}
        {changeLines(step, t).map((line) => (
          <Text key={line} variant="label">
            {line}
          </Text>
        ))}
      </Touchable>
      {step.kind === 'ask' && (
        <Questions entry={entry} questions={step.questions} onChange={onChange} onEdit={edit} />
      )}
    </Card>
  );
}

function LeftOutCard({ step, onChange }: Props) {
  const t = useStrings();
  const { colors } = useTheme();
  const { entry } = step;
  const { include, spoken } = t.roster.answers;

  return (
    <Card style={[styles.card, { backgroundColor: colors.inset }]}>
      <Row>
        <Column gap="xxs" fills accessible aria-label={spokenStep(step, t)}>
          <Text variant="detail" numberOfLines={3}>
            {entry.source}
          </Text>
          <Text variant="caption" color="muted">
            {t.roster.row(entry.row)} · {t.roster.rowLeftOut}
          </Text>
        </Column>
        <Button
          kind="quiet"
          label={include}
          spokenLabel={spoken(include, entry.name, entry.row)}
          onPress={() => onChange([{ ...entry, leftOut: false }])}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.m, marginBottom: SPACE.s },
  body: { gap: SPACE.s, justifyContent: 'center' },
  top: { alignItems: 'flex-start', justifyContent: 'space-between' },
  name: { maxWidth: '100%' },
});
