import { useState } from 'react';
import { wholeGrades, type AwayPeriod } from '../../domain/away-periods';
import { gradesAmong, type Grade } from '../../domain/grades';
import { peopleAmong, type Person } from '../../domain/member';
import type { Timing } from '../../domain/table';
import { Button } from '../../ui/button';
import { Section } from '../../ui/card';
import { Chip } from '../../ui/chip';
import { Field, FieldError } from '../../ui/field';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { PeopleChecklist, toggleAll } from '../../ui/people-checklist';
import { Sheet } from '../../ui/sheet';
import { useDialogs } from '../../ui/use-dialogs';
import { useStrings } from '../../ui/use-strings';
import { AwayTurns, type AwayRange } from './away-turns';
import { namesText } from './names';

type Props = {
  period: AwayPeriod;
  people: readonly Person[];
  turnCount: number;
  timing?: Timing;
  onDone(period: AwayPeriod): void;
  onClose(): void;
};

export function AwaySheet({ period, people, turnCount, timing, onDone, onClose }: Props) {
  const t = useStrings();
  const words = t.setup.away;
  const { confirmDiscard } = useDialogs();
  const [memberIds, setMemberIds] = useState(period.memberIds);
  const [range, setRange] = useState<AwayRange>(period);
  const [byName, setByName] = useState(false);
  const [triedDone, setTriedDone] = useState(false);
  const away = peopleAmong(people, memberIds);
  const grades = wholeGrades(people, memberIds);

  function toggleGrade(grade: Grade) {
    const classmates = people.filter((person) => person.grade === grade);
    setMemberIds(toggleAll(memberIds, classmates));
  }

  function finish() {
    setTriedDone(true);
    if (away.length > 0) onDone({ memberIds, from: range.from, to: range.to });
  }

  async function close() {
    const unchanged =
      memberIds === period.memberIds && range.from === period.from && range.to === period.to;
    if (unchanged || (await confirmDiscard())) onClose();
  }

  if (byName) {
    const back = () => setByName(false);
    const done = <Button kind="main" label={t.common.done} onPress={back} />;
    return (
      <Sheet title={words.byName} scrolls={false} footer={done} onClose={back}>
        <PeopleChecklist people={people} tickedIds={memberIds} onChange={setMemberIds} />
      </Sheet>
    );
  }

  const footer = (
    <>
      <FieldError error={triedDone && away.length === 0 ? t.setup.errors.noMembers : undefined} />
      <Button kind="main" label={words.markAway} onPress={finish} />
    </>
  );
  return (
    <Sheet title={words.title} footer={footer} onClose={close}>
      {/* The turns come first: they have a default, which must not go unseen. */}
      <AwayTurns range={range} turnCount={turnCount} timing={timing} onChange={setRange} />
      <Section title={words.who}>
        <ListRow title={words.byName} detail={namesText(away, t)} onPress={() => setByName(true)} />
        <Field label={words.wholeGrades}>
          <Row wraps>
            {gradesAmong(people).map((grade) => (
              <Chip
                key={grade}
                role="checkbox"
                label={t.common.grades[grade]}
                checked={grades.includes(grade)}
                onPress={() => toggleGrade(grade)}
              />
            ))}
          </Row>
        </Field>
      </Section>
    </Sheet>
  );
}
