import { revalidateLogic, useForm, useSelector } from '@tanstack/react-form';
import { useNavigation } from 'expo-router';
import type { Member } from '../../domain/member';
import type { MemberDetails } from '../../domain/member-details';
import { useStore } from '../../state/app-context';
import { useLeaveGuard } from '../../ui/use-leave-guard';
import { memberFormSchema, toFormValues } from './member-form-values';

type Save = (details: MemberDetails) => unknown;

export type MemberFormApi = ReturnType<typeof useMemberForm>['form'];

/** `initial` is the member to edit, or what a new one starts with. */
export function useMemberForm(initial: Partial<Member>) {
  const navigation = useNavigation();
  const schema = memberFormSchema(useStore().members, initial.id);
  // Each button hands its own `save` to the form, as the `meta` of that submission.
  const noSave: { save?: Save } = {};
  const form = useForm({
    defaultValues: toFormValues(initial),
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    onSubmitMeta: noSave,
    onSubmit: ({ value, meta }) => meta.save?.(schema.parse(value)),
  });
  const isChanged = useSelector(form.store, (state) => !state.isDefaultValue);
  const allowLeaving = useLeaveGuard(isChanged);

  /** Hands valid details to `save`. A second tap, while the form slides away, does nothing. */
  async function submit(save: Save) {
    if (navigation.isFocused()) await form.handleSubmit({ save });
  }

  function close() {
    allowLeaving();
    navigation.goBack();
  }

  return { form, isChanged, submit, close };
}
