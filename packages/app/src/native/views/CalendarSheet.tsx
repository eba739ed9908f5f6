import type { DatePicker } from '../../ports/device';

import { use, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';

import { startOfCalendarDate, toCalendarDate } from '@foreword/domain/time';
import { strings } from '../../strings';
import { SchemeContext, useColours } from '../../theme';
import { Button } from '../../ui/Button';
import { present } from '../../ui/sheets/present';
import { Sheet } from '../../ui/sheets/Sheet';

interface Days {
  value: Date;
  minimumDate: Date;
}

/** iOS has a calendar but no dialog. Turning its year wheel changes the date, so a change cannot close the sheet. */
function CalendarSheet({ value, minimumDate, onDone }: Days & { onDone: (day: Date) => void }) {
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

const askInSheet = (days: Days) => present<Date>((close) => <CalendarSheet {...days} onDone={close} />);

const askInDialog = (days: Days) =>
  new Promise<Date | undefined>((resolve, reject) =>
    DateTimePickerAndroid.open({
      ...days,
      mode: 'date',
      onValueChange: (_event, chosen) => resolve(chosen),
      onDismiss: () => resolve(undefined),
      onError: reject,
    }),
  );

export const datePicker: DatePicker = {
  async pick({ value, earliest }) {
    const ask = Platform.OS === 'ios' ? askInSheet : askInDialog;
    const chosen = await ask({
      value: startOfCalendarDate(value < earliest ? earliest : value),
      minimumDate: startOfCalendarDate(earliest),
    });
    return chosen && toCalendarDate(chosen);
  },
};

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
