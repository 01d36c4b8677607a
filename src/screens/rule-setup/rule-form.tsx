import { useNavigation } from 'expo-router';
import { useMemo, useRef } from 'react';
import type { TextInput } from 'react-native';
import { possiblePlayers } from '../../domain/drafts';
import { sortPeople } from '../../domain/names';
import { hasPins, type RotationTable } from '../../domain/table';
import { typedFields } from '../../formats/files/fields';
import { useStore } from '../../state/app-context';
import { Button } from '../../ui/button';
import { DateField } from '../../ui/date-field';
import { Screen } from '../../ui/screen';
import { TextField } from '../../ui/text-field';
import { useDialogs } from '../../ui/use-dialogs';
import { useStrings } from '../../ui/use-strings';
import { SearchProgress } from '../generation/search-progress';
import type { Search } from '../generation/use-search';
import { AdviceBar } from './advice-bar';
import { OptionsSection } from './options-section';
import { PlayersSection, RestSection, SizeSection } from './rule-sections';
import { errorText, type RuleFormApi } from './use-rule-form';

type Props = {
  form: RuleFormApi;
  table: RotationTable;
  search: Search;
  heading: string;
  /** The main button's label. */
  action: string;
};

export function RuleForm({ form, table, search, heading, action }: Props) {
  const t = useStrings();
  const { members } = useStore();
  const { tell } = useDialogs();
  const navigation = useNavigation();
  const titleInput = useRef<TextInput>(null);
  const candidates = useMemo(() => sortPeople(possiblePlayers(table, members)), [table, members]);

  async function submit() {
    // A second tap can come while the form slides away.
    if (!navigation.isFocused()) return;
    await form.handleSubmit();
    // The field at fault may be scrolled out of view.
    if (form.getFieldMeta('title')?.isValid === false) titleInput.current?.focus();
    else if (!form.state.isValid) await tell(t.setup.errors.noSlots);
  }

  const footer = (
    <>
      <form.Field name="rules">
        {({ state, handleChange }) => (
          <AdviceBar
            candidates={candidates}
            values={state.value}
            hasPins={hasPins(table)}
            onChange={handleChange}
          />
        )}
      </form.Field>
      <SearchProgress search={search} />
      <Button kind="main" label={action} onPress={submit} />
    </>
  );

  return (
    <Screen title={heading} footer={footer}>
      <form.Field name="title" validators={{ onChange: typedFields.title }}>
        {({ state, handleChange }) => (
          <TextField
            ref={titleInput}
            label={t.setup.title}
            placeholder={t.setup.titleExample}
            returnKeyType="done"
            defaultValue={state.value}
            error={errorText(state.meta.errors, t)}
            onChangeText={handleChange}
          />
        )}
      </form.Field>
      <form.Field name="eventDate">
        {({ state, handleChange }) => (
          <DateField
            mode="date"
            label={t.setup.eventDate}
            value={state.value}
            onChange={handleChange}
          />
        )}
      </form.Field>
      <SizeSection form={form} candidates={candidates} />
      <PlayersSection form={form} />
      <RestSection form={form} />
      <OptionsSection form={form} tableId={table.id} candidates={candidates} />
    </Screen>
  );
}
