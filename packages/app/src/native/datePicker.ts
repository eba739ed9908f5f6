import type { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { DatePicker } from '../ports/device';

import { startOfCalendarDate, toCalendarDate } from '@foreword/domain/time';

export interface DateOptions {
  value: Date;
  minimumDate: Date;
}

/** Resolves with undefined if it is dismissed. */
export type PromptForDate = (options: DateOptions) => Promise<Date | undefined>;

export function createAndroidDatePrompt(openDialog: typeof DateTimePickerAndroid.open): PromptForDate {
  return (options) =>
    new Promise((resolve, reject) =>
      openDialog({
        ...options,
        mode: 'date',
        onValueChange: (_event, date) => resolve(date),
        onDismiss: () => resolve(undefined),
        onError: reject,
      }),
    );
}

export const createDatePicker = (promptForDate: PromptForDate): DatePicker => ({
  async pick({ value, earliest }) {
    const date = await promptForDate({
      value: startOfCalendarDate(value < earliest ? earliest : value),
      minimumDate: startOfCalendarDate(earliest),
    });
    return date && toCalendarDate(date);
  },
});
