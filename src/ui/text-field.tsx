import { useEffect, useRef, useState, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { Field, InputBox, type FieldWords } from './field';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { SIZE, SPACE, TYPE } from './theme';
import { useStrings } from './use-strings';
import { useTheme } from './use-theme';

/**
 * There is no `value` or `maxLength`: both break Japanese text while it is being converted.
 * To put other text in a field, give it a new `key`.
 */
type InputProps = Omit<TextInputProps, 'value' | 'maxLength' | 'style'> & { ref?: Ref<TextInput> };

export function TextField({ label, hint, error, ...input }: FieldWords & InputProps) {
  return (
    <Field label={label} hint={hint} error={error}>
      <InputBox edge={error ? 'problem' : 'outline'}>
        <Input aria-label={label} accessibilityHint={error} {...input} />
      </InputBox>
    </Field>
  );
}

type SearchProps = { label: string; query: string; onChange(query: string): void };

export function SearchField({ label, query, onChange }: SearchProps) {
  const { common } = useStrings();
  const input = useRef<TextInput>(null);

  useEffect(() => {
    if (query === '') input.current?.clear();
  }, [query]);

  return (
    <InputBox>
      <Icon name="search" color="muted" />
      <Input
        ref={input}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        defaultValue={query}
        onChangeText={onChange}
        autoCapitalize="none"
        returnKeyType="search"
      />
      {query !== '' && (
        <IconButton icon="close" label={common.clear(label)} onPress={() => onChange('')} />
      )}
    </InputBox>
  );
}

function Input({ defaultValue, ...props }: InputProps) {
  const { colors, scheme } = useTheme();
  // React Native writes a changed `defaultValue` into the field, just as it does a `value`.
  const [firstText] = useState(defaultValue);
  return (
    <TextInput
      placeholderTextColor={colors.muted}
      cursorColor={colors.accent}
      keyboardAppearance={scheme}
      defaultValue={firstText}
      {...props}
      style={[styles.input, props.multiline && styles.multiline, { color: colors.text }]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.target,
    paddingVertical: SPACE.m,
    paddingLeft: 0,
    paddingRight: SPACE.m,
    fontSize: TYPE.body.fontSize,
  },
  multiline: { minHeight: 2 * SIZE.target, maxHeight: 5 * SIZE.target, textAlignVertical: 'top' },
});
