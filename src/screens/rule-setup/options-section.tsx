import { useSelector } from '@tanstack/react-form';
import { useMemo } from 'react';
import { peopleAmong, type Person } from '../../domain/member';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useStrings } from '../../ui/use-strings';
import { AwayFold } from './away-fold';
import { BalanceFold } from './balance-fold';
import { toTiming } from './form-values';
import { PairsFold } from './pairs-fold';
import { TimesFold } from './times-fold';
import type { RuleFormApi } from './use-rule-form';

type Props = { form: RuleFormApi; tableId: string; candidates: readonly Person[] };

/** What most tables do without, folded away. */
export function OptionsSection({ form, tableId, candidates }: Props) {
  const { setup } = useStrings();
  const { memberIds, turnCount } = useSelector(form.store, ({ values }) => values.rules);
  const times = useSelector(form.store, ({ values }) => values.times);
  const people = useMemo(() => peopleAmong(candidates, memberIds), [candidates, memberIds]);

  return (
    <Column>
      <Text role="heading" variant="label" color="muted">
        {setup.options}
      </Text>
      <form.Field name="rules.forbiddenPairs">
        {({ state, handleChange }) => (
          <PairsFold
            tableId={tableId}
            candidates={candidates}
            memberIds={memberIds}
            pairs={state.value}
            onChange={handleChange}
          />
        )}
      </form.Field>
      <form.Field name="times">
        {({ state, handleChange }) => (
          <TimesFold turnCount={turnCount} times={state.value} onChange={handleChange} />
        )}
      </form.Field>
      <form.Field name="rules.awayPeriods">
        {({ state, handleChange }) => (
          <AwayFold
            people={people}
            turnCount={turnCount}
            timing={toTiming(times)}
            periods={state.value}
            onChange={handleChange}
          />
        )}
      </form.Field>
      <form.Field name="rules.balanceWith">
        {({ state, handleChange }) => (
          <BalanceFold
            tableId={tableId}
            memberIds={memberIds}
            balanced={state.value}
            onChange={handleChange}
          />
        )}
      </form.Field>
    </Column>
  );
}
