import type { DatePicker } from '../../../packages/app/src/ports/device';

import { present } from '../../../packages/app/src/ui/sheets/present';
import { Sheet } from '../../../packages/app/src/ui/sheets/Sheet';

export const datePicker: DatePicker = {
  pick: ({ value, earliest }) =>
    present<string>((close) => (
      <Sheet title="Horizon">
        <input
          type="date"
          aria-label="Date"
          defaultValue={value}
          min={earliest}
          onChange={(event) => close(event.target.value || undefined)}
        />
      </Sheet>
    )),
};
