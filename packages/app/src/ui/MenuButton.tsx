import type { ComponentProps } from 'react';
import type { ChoiceProps } from './Chips';

import { TextButton } from './Button';
import { choose } from './sheets/choose';

interface MenuButtonProps<Value> extends Omit<ComponentProps<typeof TextButton>, 'onPress'> {
  menu: ChoiceProps<Value>;
}

/** A text button that opens `menu` in a sheet. Unlike `MenuChip`, it has no option that means "off". */
export function MenuButton<Value>({ menu: { label, options, value, onChange }, ...props }: MenuButtonProps<Value>) {
  async function openMenu() {
    const choice = await choose({ title: label, options, selected: options.find((option) => option.value === value) });
    if (choice) onChange(choice.value);
  }
  return <TextButton {...props} onPress={() => void openMenu()} />;
}
