import { useEffect, useRef, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { Field, InputBox, type FieldWords } from './field';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { useTextScale } from './text-scale';
import { SIZE, SPACE, TYPE } from './theme';
import { useLargeText } from './use-large-text';
import { useStrings } from './use-strings';
import { useTheme } from './use-theme';

/**
 * There is no `value` or `maxLength`: both break Japanese text while it is being converted.
 * To put other text in a field, give it a new `key`.
 */
type InputProps = Omit<TextInputProps, 'value' | 'maxLength' | 'style' | 'onFocus' | 'onBlur'> & {
  ref?: Ref<TextInput>;
};

export function TextField({ label, hint, error, ...input }: FieldWords & InputProps) {
  return (
    <Field label={label} hint={hint} error={error}>
      <Input aria-label={label} accessibilityHint={error} invalid={Boolean(error)} {...input} />
    </Field>
  );
}

type SearchProps = { label: string; query: string; onChange(query: string): void };

export function SearchField({ label, query, onChange }: SearchProps) {
  const { common } = useStrings();
  const largeText = useLargeText();
  const input = useRef<TextInput>(null);

  useEffect(() => {
    if (query === '') input.current?.clear();
  }, [query]);

  return (
    <Input
      ref={input}
      role="searchbox"
      aria-label={label}
      // A placeholder can't wrap.
      placeholder={largeText ? common.search : label}
      defaultValue={query}
      onChangeText={onChange}
      autoCapitalize="none"
      returnKeyType="search"
      leading={<Icon name="search" color="muted" />}
      trailing={
        query !== '' && (
          <IconButton icon="close" label={common.clear(label)} onPress={() => onChange('')} />
        )
      }
    />
  );
}

type BoxedProps = InputProps & { invalid?: boolean; leading?: ReactNode; trailing?: ReactNode };

function Input({ defaultValue, invalid, leading, trailing, ...props }: BoxedProps) {
  const { colors, scheme } = useTheme();
  const scale = useTextScale();
  const [focused, setFocused] = useState(false);
  // React Native writes a changed `defaultValue` into the field, just as it does a `value`.
  const [firstText] = useState(defaultValue);
  const multiline = [styles.multiline, { minHeight: 2 * SIZE.target * scale }];
  return (
    <InputBox focused={focused} invalid={invalid}>
      {leading}
      <TextInput
        placeholderTextColor={colors.muted}
        cursorColor={colors.accent}
        keyboardAppearance={scheme}
        defaultValue={firstText}
        {...props}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[styles.input, props.multiline && multiline, { color: colors.text }]}
      />
      {trailing}
    </InputBox>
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
  multiline: { maxHeight: 5 * SIZE.target, textAlignVertical: 'top' },
});
