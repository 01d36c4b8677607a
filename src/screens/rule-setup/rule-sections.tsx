import { useSelector } from '@tanstack/react-form';
import { MAX_CONSECUTIVE, MIN_REST, REQUIRED, TURN_COUNT } from '../../domain/limits';
import type { Person } from '../../domain/member';
import { ROLES } from '../../domain/roles';
import { ruleFields } from '../../formats/files/fields';
import { Card, Section } from '../../ui/card';
import { Divider } from '../../ui/divider';
import { FieldError } from '../../ui/field';
import { RoleIcon } from '../../ui/role-icon';
import { Stepper } from '../../ui/stepper';
import { useStrings } from '../../ui/use-strings';
import { MembersField } from './members-field';
import { errorText, type RuleFormApi } from './use-rule-form';

type Props = { form: RuleFormApi };

export function SizeSection({ form, candidates }: Props & { candidates: readonly Person[] }) {
  const t = useStrings();
  return (
    <Card>
      <form.Field name="rules.memberIds">
        {({ state, handleChange }) => (
          <MembersField people={candidates} tickedIds={state.value} onChange={handleChange} />
        )}
      </form.Field>
      <Divider />
      <form.Field name="rules.turnCount">
        {({ state, handleChange }) => (
          <Stepper
            label={t.setup.turnCount}
            range={TURN_COUNT}
            value={state.value}
            onChange={handleChange}
          />
        )}
      </form.Field>
    </Card>
  );
}

export function PlayersSection({ form }: Props) {
  const t = useStrings();
  return (
    <form.Field name="rules.required" validators={{ onChange: ruleFields.required }}>
      {({ state, handleChange }) => (
        <Section title={t.setup.playersEachTurn}>
          {ROLES.map((role) => (
            <Stepper
              key={role}
              label={t.common.roles[role]}
              leading={<RoleIcon role={role} />}
              range={REQUIRED[role]}
              value={state.value[role]}
              onChange={(count) => handleChange({ ...state.value, [role]: count })}
            />
          ))}
          <FieldError error={errorText(state.meta.errors, t)} />
        </Section>
      )}
    </form.Field>
  );
}

export function RestSection({ form }: Props) {
  const { setup } = useStrings();
  const hasRest = useSelector(form.store, ({ values }) => values.rules.minRest > 0);
  return (
    <Section title={setup.rest}>
      <form.Field name="rules.minRest">
        {({ state, handleChange }) => (
          <Stepper
            label={setup.minRest}
            hint={setup.minRestHint}
            range={MIN_REST}
            value={state.value}
            onChange={handleChange}
          />
        )}
      </form.Field>
      <Divider />
      <form.Field name="rules.maxConsecutive">
        {({ state, handleChange }) => (
          <Stepper
            label={setup.maxConsecutive}
            hint={hasRest ? setup.maxConsecutiveUnused : undefined}
            disabled={hasRest}
            range={MAX_CONSECUTIVE}
            value={state.value}
            onChange={handleChange}
          />
        )}
      </form.Field>
    </Section>
  );
}
