import { useSelector } from '@tanstack/react-form';
import { useRef } from 'react';
import type { TextInput } from 'react-native';
import { MAX_LENGTH } from '../../domain/limits';
import { FieldError } from '../../ui/field';
import { GradeField } from '../../ui/grade-field';
import { RolesField } from '../../ui/roles-field';
import { TextField } from '../../ui/text-field';
import { useStrings } from '../../ui/use-strings';
import type { MemberFormApi } from './use-member-form';

const FIELDS = ['name', 'reading', 'grade', 'roles', 'note'] as const;

type Props = { form: MemberFormApi; focusesName?: boolean };

export function MemberFields({ form, focusesName }: Props) {
  const { common, members } = useStrings();
  const { labels, ...words } = members.form;
  return (
    <>
      <NameFields form={form} focusesName={focusesName} />
      <form.Field name="grade">
        {({ state, handleChange }) => (
          <GradeField
            label={labels.grade}
            error={state.meta.isValid ? undefined : words.noGrade}
            value={state.value}
            onChange={handleChange}
          />
        )}
      </form.Field>
      <form.Field name="roles">
        {({ state, handleChange }) => (
          <RolesField
            label={labels.roles}
            error={state.meta.isValid ? undefined : words.noRoles}
            value={state.value}
            onChange={handleChange}
          />
        )}
      </form.Field>
      <form.Field name="note">
        {({ state, handleChange }) => (
          <TextField
            multiline
            label={labels.note}
            placeholder={words.optional}
            hint={words.noteHint}
            error={state.meta.isValid ? undefined : common.tooLong(MAX_LENGTH.note)}
            defaultValue={state.value}
            onChangeText={handleChange}
          />
        )}
      </form.Field>
    </>
  );
}

function NameFields({ form, focusesName }: Props) {
  const { common, members } = useStrings();
  const { labels, ...words } = members.form;
  const readingInput = useRef<TextInput>(null);
  const nameErrors: Record<string, string> = {
    required: words.noName,
    tooLong: common.tooLong(MAX_LENGTH.name),
    taken: words.nameTaken,
  };
  return (
    <>
      <form.Field name="name">
        {({ state, handleChange }) => (
          <TextField
            label={labels.name}
            error={state.meta.errors[0] && nameErrors[state.meta.errors[0].message]}
            defaultValue={state.value}
            onChangeText={handleChange}
            autoFocus={focusesName}
            autoCapitalize="words"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => readingInput.current?.focus()}
          />
        )}
      </form.Field>
      <form.Field name="reading">
        {({ state, handleChange }) => (
          <TextField
            ref={readingInput}
            label={labels.reading}
            placeholder={words.optional}
            hint={words.readingHint}
            error={state.meta.isValid ? undefined : common.tooLong(MAX_LENGTH.reading)}
            defaultValue={state.value}
            onChangeText={handleChange}
            autoCapitalize="none"
            returnKeyType="done"
          />
        )}
      </form.Field>
    </>
  );
}

/** Goes beside Save, since a field with an error may be scrolled away or under the keyboard. */
export function FieldsToCheck({ form }: Props) {
  const { common, members } = useStrings();
  const fieldMeta = useSelector(form.store, (state) => state.fieldMeta);
  // Each try gets a message of its own, so that a screen reader answers every tap on Save.
  const tries = useSelector(form.store, (state) => state.submissionAttempts);
  const labels = FIELDS.filter((name) => fieldMeta[name]?.isValid === false).map(
    (name) => members.form.labels[name],
  );
  return (
    <FieldError
      key={tries}
      error={labels.length > 0 ? members.form.check(common.list(labels)) : undefined}
    />
  );
}
