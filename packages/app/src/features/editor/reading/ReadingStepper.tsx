import type { Ref } from 'react';
import type { TextInputInstance } from 'react-native';

import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';

import { strings } from '../../../strings';
import { size, space, themedStyles, typeScale } from '../../../theme';
import { IconButton } from '../../../ui/Button';
import { useInputColours } from '../../../ui/fields';
import { Row, useSurfaces } from '../../../ui/layout';
import { Text } from '../../../ui/Text';

/** The figure is large already. */
const MAX_FONT_SCALE = 1.4;
const WIDEST_READING = 100;

const words = strings.editor.reading;

interface ReadingStepperProps {
  text: string;
  isInvalid: boolean;
  onChangeText: (text: string) => void;
  onStep: (step: number) => void;
  ref: Ref<TextInputInstance>;
}

export function ReadingStepper({ text, isInvalid, onChangeText, onStep, ref }: ReadingStepperProps) {
  const styles = useStyles();
  const { control } = useSurfaces();
  const inputColours = useInputColours();
  const [isFocused, setFocused] = useState(false);
  return (
    <Row>
      <IconButton icon={Minus} label={words.lower} onPress={() => onStep(-1)} style={control} />
      <View style={[styles.underline, isFocused && styles.focused, isInvalid && styles.invalid]}>
        {/* Sizes the field, whatever the size of text. */}
        <Text aria-hidden variant="figureHuge" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.sizer}>
          {WIDEST_READING}
        </Text>
        <TextInput
          ref={ref}
          aria-label={words.field}
          value={text}
          onChangeText={onChangeText}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          inputMode="numeric"
          enterKeyHint="done"
          selectTextOnFocus
          {...inputColours}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <IconButton icon={Plus} label={words.raise} onPress={() => onStep(1)} style={control} />
    </Row>
  );
}

const { fontFamily, fontSize } = typeScale.figureHuge;

const useStyles = themedStyles((colours) => ({
  underline: { borderBottomWidth: size.hairline, borderColor: colours.muted },
  focused: { borderColor: colours.you },
  invalid: { borderColor: colours.no },
  sizer: { opacity: 0, paddingHorizontal: space.xxs },
  input: { fontFamily, fontSize, width: '100%', padding: 0, color: colours.you, textAlign: 'center' },
}));
