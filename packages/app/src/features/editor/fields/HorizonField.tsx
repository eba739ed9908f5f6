import { Keyboard, StyleSheet } from 'react-native';
import Calendar from 'lucide-react-native/icons/calendar';

import { toCalendarDate } from '@foreword/domain/time';
import { useServices } from '../../../services/context';
import { strings } from '../../../strings';
import { space } from '../../../theme';
import { FieldError } from '../../../ui/fields';
import { Icon } from '../../../ui/Icon';
import { Row, useSurfaces } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { Touchable } from '../../../ui/Touchable';
import { useField } from '../form/useField';
import { FieldSection } from './FieldSection';

const words = strings.editor.horizon;

export function HorizonField() {
  const { datePicker, dates, clock } = useServices();
  const { control } = useSurfaces();
  const { value, onChange, error } = useField('horizon');

  async function pickHorizon() {
    Keyboard.dismiss();
    const earliest = toCalendarDate(clock.now());
    const day = await datePicker.pick({ value: value < earliest ? earliest : value, earliest });
    if (day) onChange(day);
  }

  return (
    <FieldSection name="horizon" title={words.title} hint={words.hint}>
      <Touchable
        aria-label={words.named(dates.fullDate(value))}
        onPress={() => void pickHorizon()}
        style={[control, styles.row]}
      >
        <Icon glyph={Calendar} tone="muted" />
        <Row fill spread wrap>
          <Text variant="bodyStrong">{dates.fullDate(value)}</Text>
          <Text variant="caption" tone="muted">
            {dates.nearDay(value) ?? words.distance(dates.daysAhead(value))}
          </Text>
        </Row>
      </Touchable>
      <FieldError message={error} />
    </FieldSection>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
});
