import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { hasGap } from '../../domain/roster/answers';
import { countSteps, STEP_KINDS, type Step } from '../../domain/roster/plan';
import type { Roster } from '../../formats/roster/read-roster';
import { Button } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { List } from '../../ui/list';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { SPACE } from '../../ui/theme';
import { useAnnouncement } from '../../ui/use-announcement';
import { useDialogs } from '../../ui/use-dialogs';
import { useStrings } from '../../ui/use-strings';
import { BulkAnswers } from './bulk-answers';
import { ConfirmButton } from './confirm-button';
import { EntrySheet } from './entry-sheet';
import { FillSheet } from './fill-sheet';
import { NameChoice } from './name-choice';
import { SheetChoice } from './sheet-choice';
import { StepBadge } from './step-badge';
import { StepCard } from './step-card';
import { useDraft } from './use-draft';

type Props = { roster: Roster; onStartOver(): void; onDone(): void };

/** The second step: every row, with what Confirm would do to it. */
export function Preview({ roster, onStartOver, onDone }: Props) {
  const t = useStrings();
  const { confirmDiscard } = useDialogs();
  const { entries, steps, change, freeze, hasAnswers, sheets, toggleSheet } = useDraft(roster);
  const [editedId, setEditedId] = useState<string | null>(null);
  const [fillOpen, setFillOpen] = useState(false);

  const edited = steps.find(({ entry }) => entry.id === editedId);
  const gaps = steps.filter(hasGap);
  if (fillOpen && gaps.length === 0) setFillOpen(false);

  async function startOver() {
    if (!hasAnswers || (await confirmDiscard())) onStartOver();
  }

  return (
    <Screen
      title={t.roster.title}
      scrolls={false}
      footer={
        <ConfirmButton entries={entries} steps={steps} onConfirmed={freeze} onDone={onDone} />
      }
    >
      <List
        data={steps}
        keyExtractor={({ entry }) => entry.id}
        renderItem={({ item }) => <StepCard step={item} onChange={change} onEdit={setEditedId} />}
        ListHeaderComponent={
          <Column gap="m" style={styles.header}>
            <Summary steps={steps} />
            <SheetChoice roster={roster} chosen={sheets} onToggle={toggleSheet} />
            <NameChoice steps={steps} onChange={change} />
            <BulkAnswers gaps={gaps} onChange={change} onFill={() => setFillOpen(true)} />
          </Column>
        }
        ListFooterComponent={<Button kind="quiet" label={t.roster.startOver} onPress={startOver} />}
      />
      {edited && (
        <EntrySheet
          step={edited}
          onChange={(entry) => change([entry])}
          onClose={() => setEditedId(null)}
        />
      )}
      {fillOpen && <FillSheet gaps={gaps} onChange={change} onClose={() => setFillOpen(false)} />}
    </Screen>
  );
}

function Summary({ steps }: { steps: readonly Step[] }) {
  const { roster, common } = useStrings();
  const counts = STEP_KINDS.map((kind) => ({ kind, count: countSteps(steps, kind) })).filter(
    ({ count }) => count > 0,
  );
  const has = (kind: Step['kind']) => countSteps(steps, kind) > 0;
  const isUpToDate = has('unchanged') && !has('ask') && !has('update') && !has('add');
  useAnnouncement(
    common.list(counts.map(({ kind, count }) => roster.tally(roster.steps[kind], count))),
  );

  return (
    <>
      <Row wraps>
        {counts.map(({ kind, count }) => (
          <StepBadge key={kind} kind={kind} count={count} />
        ))}
      </Row>
      {isUpToDate && <Notice tone="success" title={roster.nothingToChange} />}
    </>
  );
}

const styles = StyleSheet.create({ header: { marginBottom: SPACE.l } });
