import type { Ref } from 'react';
import type { TextInputInstance, TextInputProps } from 'react-native';

import { useState } from 'react';
import { Platform, TextInput } from 'react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';

import { strings } from '../strings';
import { size, space, themedStyles, typeScale, useColours } from '../theme';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Column, Row, useSurfaces } from './layout';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

/** The colour props of a `TextInput`. iOS ignores `cursorColor`, and Android's `selectionColor` is opaque. */
export function useInputColours(): TextInputProps {
  const { muted, you } = useColours();
  return { placeholderTextColor: muted, cursorColor: you, selectionColor: Platform.select({ ios: you }) };
}

export function FieldError({ message }: { message: string | undefined }) {
  const styles = useStyles();
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Row gap="xs" role="alert" style={styles.error}>
      <Row style={styles.errorIcon}>
        <Icon glyph={CircleAlert} size="sm" tone="no" />
      </Row>
      <Text variant="detail" tone="no" fill>
        {message}
      </Text>
    </Row>
  );
}

export interface TextFieldProps extends TextInputProps {
  /** Spoken, not shown: put an `Overline` above the field. */
  label: string;
  error?: string;
  /** The reader's own prose is set in the serif. */
  isProse?: boolean;
  ref?: Ref<TextInputInstance>;
}

export function TextField({ label, error, isProse, style, onFocus, onBlur, ...props }: TextFieldProps) {
  const styles = useStyles();
  const inputColours = useInputColours();
  const [isFocused, setFocused] = useState(false);
  return (
    <Column gap="xs">
      <TextInput
        aria-label={label}
        accessibilityHint={error}
        {...inputColours}
        maxFontSizeMultiplier={2}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          useSurfaces().control,
          styles.input,
          isProse && styles.prose,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
          style,
        ]}
        {...props}
      />
      <FieldError message={error} />
    </Column>
  );
}

interface SearchFieldProps extends Pick<TextInputProps, 'maxLength'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...props }: SearchFieldProps) {
  const styles = useStyles();
  const inputColours = useInputColours();
  return (
    <Row style={[useSurfaces().control, styles.search]}>
      <Icon glyph={Search} tone="muted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        {...inputColours}
        maxFontSizeMultiplier={2}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.searchInput}
        {...props}
      />
      {props.value !== '' && (
        <IconButton icon={X} tone="muted" label={strings.common.clearSearch} onPress={() => props.onChangeText('')} />
      )}
    </Row>
  );
}

// A line height pushes a one-line field's text off centre on iOS.
const { lineHeight, ...oneLine } = typeScale.body;

const useStyles = themedStyles((colours) => ({
  input: { ...oneLine, color: colours.text, paddingHorizontal: space.md, paddingVertical: space.sm },
  prose: { ...typeScale.prose, textAlignVertical: 'top' },
  focused: { borderColor: colours.you },
  invalid: { borderColor: colours.no },
  error: { alignItems: 'flex-start' },
  errorIcon: { height: typeScale.detail.lineHeight },
  search: { paddingLeft: space.md },
  searchInput: { ...oneLine, color: colours.text, flex: 1, minWidth: 0, minHeight: size.touch, padding: 0 },
}));
