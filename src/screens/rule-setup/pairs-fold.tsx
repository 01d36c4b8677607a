import { useCallback, useMemo, useState } from 'react';
import { peopleAmong, type Person } from '../../domain/member';
import { addPairs, pairsAmong, pairsElsewhere, pairsNotIn } from '../../domain/pairs';
import type { ForbiddenPair } from '../../domain/table';
import { useStore } from '../../state/app-context';
import { Button } from '../../ui/button';
import { Fold } from '../../ui/fold';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { PeopleChecklist, type Ids } from '../../ui/people-checklist';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useStrings } from '../../ui/use-strings';
import { namesText, pairText } from './names';
import { RemovableRow } from './removable-row';

type Props = {
  /** The table that is being set up. */
  tableId: string;
  candidates: readonly Person[];
  memberIds: readonly string[];
  pairs: readonly ForbiddenPair[];
  onChange(pairs: readonly ForbiddenPair[]): void;
};

export function PairsFold({ tableId, candidates, memberIds, pairs, onChange }: Props) {
  const t = useStrings();
  const words = t.setup.pairs;
  const [adding, setAdding] = useState(false);
  const { tables } = useStore();
  // Only the newest table's pairs carry on by themselves. The rest are offered, so none is forgotten.
  const elsewhere = useMemo(() => pairsElsewhere(tables, tableId), [tables, tableId]);
  const offered = pairsAmong(pairsNotIn(elsewhere, pairs), candidates);
  const dormant = pairsAmong(pairs, candidates).filter((pair) =>
    pair.some((id) => !memberIds.includes(id)),
  );
  const count = pairs.length > 0 ? words.summary(pairs.length) : t.setup.none;
  const summary = offered.length > 0 ? words.moreElsewhere(count, offered.length) : count;

  function add(pair: ForbiddenPair) {
    onChange(addPairs(pairs, [pair]));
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
          detail={dormant.includes(pair) ? words.dormant : undefined}
          onRemove={() => onChange(pairs.filter((other) => other !== pair))}
        />
      ))}
      <Button icon="add" label={words.add} onPress={() => setAdding(true)} />
      {offered.length > 0 && (
        <Text role="heading" variant="label" color="muted">
          {words.elsewhere}
        </Text>
      )}
      {offered.map((pair) => (
        <ListRow
          key={pair.join()}
          title={pairText(pair, candidates, t)}
          spokenLabel={words.addThis(pairText(pair, candidates, t))}
          trailing={<Icon name="add" color="accent" />}
          onPress={() => add(pair)}
        />
      ))}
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
