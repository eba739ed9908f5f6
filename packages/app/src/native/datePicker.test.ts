import { expect, it, vi } from 'vitest';

import { createAndroidDatePrompt, createDatePicker } from './datePicker';

const pickDate = (openDialog, value = '2027-03-01') =>
  createDatePicker(createAndroidDatePrompt(openDialog)).pick({ value, earliest: '2027-01-09' });

it.each([0, 23])('returns the local calendar date of a selection at hour %i', async (hour) => {
  expect(await pickDate(({ onValueChange }) => onValueChange({}, new Date(2027, 5, 30, hour)))).toBe('2027-06-30');
});

it.each([
  ['the current value', '2027-03-01', new Date(2027, 2, 1)],
  ['the earliest date when the value has passed', '2026-12-25', new Date(2027, 0, 9)],
])('opens on %s', async (_description, value, expectedDate) => {
  const openDialog = vi.fn(({ onDismiss }) => onDismiss());
  await pickDate(openDialog, value);
  expect(openDialog.mock.lastCall[0]).toMatchObject({ value: expectedDate, minimumDate: new Date(2027, 0, 9) });
});

it('returns undefined when the dialog is dismissed', async () => {
  expect(await pickDate(({ onDismiss }) => onDismiss())).toBeUndefined();
});

it('rejects when the dialog cannot open', async () => {
  await expect(pickDate(({ onError }) => onError(new Error('No activity')))).rejects.toThrow('No activity');
});
