import type { DateOptions, PromptForDate } from '../datePicker';

import { use, useState } from 'react';
import { StyleSheet } from 'react-native';
import DateTimePicker from '@react-native-community/datetimepicker';

import { strings } from '../../strings';
import { SchemeContext, useColours } from '../../theme';
import { Button } from '../../ui/Button';
import { present } from '../../ui/sheets/present';
import { Sheet } from '../../ui/sheets/Sheet';

/** iOS has a calendar but no dialog. Turning its year wheel changes the date, so a change cannot close the sheet. */
function CalendarSheet({ value, minimumDate, onDone }: DateOptions & { onDone: (day: Date) => void }) {
  const [day, setDay] = useState(value);
  return (
    <Sheet
      title={strings.device.datePickerTitle}
      actions={<Button label={strings.common.done} onPress={() => onDone(day)} />}
    >
      <DateTimePicker
        mode="date"
        display="inline"
        value={day}
        minimumDate={minimumDate}
        onValueChange={(_event, chosen) => setDay(chosen)}
        themeVariant={use(SchemeContext)}
        accentColor={useColours().you}
        style={styles.calendar}
      />
    </Sheet>
  );
}

export const presentCalendarSheet: PromptForDate = (options) =>
  present<Date>((close) => <CalendarSheet {...options} onDone={close} />);

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
