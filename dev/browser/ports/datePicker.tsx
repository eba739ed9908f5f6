import 'react-day-picker/style.css';
import './datePicker.css';

import type { CalendarDate } from '@foreword/domain/time';
import type { DatePicker } from '../../../packages/app/src/ports/device';

import { addYears } from 'date-fns/addYears';
import { mapKeys } from 'es-toolkit';
import { DayPicker } from 'react-day-picker';
import { enGB } from 'react-day-picker/locale/en-GB';

import { startOfCalendarDate, toCalendarDate } from '@foreword/domain/time';
import { strings } from '../../../packages/app/src/strings';
import { useColours } from '../../../packages/app/src/theme';
import { present } from '../../../packages/app/src/ui/sheets/present';
import { Sheet } from '../../../packages/app/src/ui/sheets/Sheet';

const YEARS_OFFERED = 30;

function Calendar({ value, earliest, onPick }: { value: Date; earliest: Date; onPick: (day: CalendarDate) => void }) {
  return (
    <DayPicker
      mode="single"
      required
      fixedWeeks
      locale={enGB}
      captionLayout="dropdown"
      selected={value}
      defaultMonth={value}
      startMonth={earliest}
      endMonth={addYears(value, YEARS_OFFERED)}
      disabled={{ before: earliest }}
      onSelect={(day) => onPick(toCalendarDate(day))}
      style={mapKeys(useColours(), (_colour, name): string => `--${name}`)}
    />
  );
}

export const datePicker: DatePicker = {
  pick: ({ value, earliest }) =>
    present<CalendarDate>((close) => (
      <Sheet title={strings.editor.horizon.title}>
        <Calendar value={startOfCalendarDate(value)} earliest={startOfCalendarDate(earliest)} onPick={close} />
      </Sheet>
    )),
};
