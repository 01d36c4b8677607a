import { useForm, useSelector } from '@tanstack/react-form';
import { useMemo } from 'react';
import type { RotationTable } from '../../domain/table';
import type { Strings } from '../../i18n/strings';
import { useLeaveGuard } from '../../ui/use-leave-guard';
import type { Search } from '../generation/use-search';
import { sameDetails, sameRules, toFormValues, type FormValues } from './form-values';

export type RuleFormApi = ReturnType<typeof useRuleForm>['form'];

/** `onSubmit` gets only valid values. It calls `allowLeaving` once they are saved. */
export function useRuleForm(
  start: RotationTable,
  search: Search,
  onSubmit: (values: FormValues) => Promise<void>,
) {
  const defaultValues = useMemo(() => toFormValues(start), [start]);
  const form = useForm({
    defaultValues,
    // A search that went on would answer the old values, and the change would be lost.
    listeners: { onChange: search.cancel },
    onSubmit: ({ value }) => onSubmit(value),
  });

  const rules = useSelector(form.store, ({ values }) => values.rules);
  const rulesChanged = useMemo(
    () => !sameRules(rules, defaultValues.rules),
    [rules, defaultValues],
  );
  const detailsChanged = useSelector(
    form.store,
    ({ values }) => !sameDetails(values, defaultValues),
  );
  const allowLeaving = useLeaveGuard(rulesChanged || detailsChanged);

  return { form, rulesChanged, detailsChanged, allowLeaving };
}

/** The words for the first of a field's errors. A schema gives a code as its message. */
export function errorText(errors: readonly ({ message: string } | undefined)[], t: Strings) {
  const words: Partial<Record<string, string>> = t.setup.errors;
  return errors[0] && words[errors[0].message];
}
