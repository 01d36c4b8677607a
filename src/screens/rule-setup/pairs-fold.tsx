import { useCallback, useState } from 'react';
import { peopleAmong, type Person } from '../../domain/member';
import type { ForbiddenPair } from '../../domain/table';
import { Button } from '../../ui/button';
import { Fold } from '../../ui/fold';
import { PeopleChecklist, type Ids } from '../../ui/people-checklist';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useStrings } from '../../ui/use-strings';
import { namesText, pairText } from './names';
import { RemovableRow } from './removable-row';

type Props = {
  candidates: readonly Person[];
  memberIds: readonly string[];
  pairs: readonly ForbiddenPair[];
  onChange(pairs: readonly ForbiddenPair[]): void;
};

export function PairsFold({ candidates, memberIds, pairs, onChange }: Props) {
  const t = useStrings();
  const words = t.setup.pairs;
  const [adding, setAdding] = useState(false);
  const summary = pairs.length > 0 ? words.summary(pairs.length) : t.setup.none;

  function add(pair: ForbiddenPair) {
    const isListed = pairs.some((other) => other.every((id) => pair.includes(id)));
    if (!isListed) onChange([...pairs, pair]);
    setAdding(false);
  }

  return (
    <Fold icon="members" title={words.title} summary={summary}>
      <Text variant="detail" color="muted">
        {words.hint}
      </Text>
      {pairs.map((pair, index) => (
        <RemovableRow
          key={index}
          title={pairText(pair, candidates, t)}
          detail={pair.every((id) => memberIds.includes(id)) ? undefined : words.dormant}
          onRemove={() => onChange(pairs.filter((other) => other !== pair))}
        />
      ))}
      <Button icon="add" label={words.add} onPress={() => setAdding(true)} />
      {adding && <PairSheet people={candidates} onDone={add} onClose={() => setAdding(false)} />}
    </Fold>
  );
}

type SheetProps = { people: readonly Person[]; onDone(pair: ForbiddenPair): void; onClose(): void };

function PairSheet({ people, onDone, onClose }: SheetProps) {
  const t = useStrings();
  const words = t.setup.pairs;
  const [ids, setIds] = useState<Ids>([]);
  const keepLastTwo = useCallback((update: (ids: Ids) => Ids) => {
    setIds((before) => update(before).slice(-2));
  }, []);
  const [first, second] = ids;

  const footer = (
    <>
      {first !== undefined && (
        <Text variant="label" color="muted" centered numberOfLines={2}>
          {namesText(peopleAmong(people, ids), t)}
        </Text>
      )}
      <Button
        kind="main"
        label={words.keepApart}
        disabled={second === undefined}
        onPress={() => first && second && onDone([first, second])}
      />
    </>
  );
  return (
    <Sheet title={words.chooseTwo} scrolls={false} footer={footer} onClose={onClose}>
      <PeopleChecklist oneByOne people={people} tickedIds={ids} onChange={keepLastTwo} />
    </Sheet>
  );
}
