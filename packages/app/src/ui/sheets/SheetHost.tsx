import type { PropsWithChildren } from 'react';

import { createContext, useEffect } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { useStore } from '@nanostores/react';
import { noop } from 'es-toolkit';

import { $sheets } from './present';

export const DismissContext = createContext<() => void>(noop);

/** What lies under a sheet is out of reach of a screen reader and of a keyboard's Tab. */
const covered = (isCovered: boolean) => ({ 'aria-hidden': isCovered, inert: isCovered });

export function SheetHost({ children }: PropsWithChildren) {
  const sheets = useStore($sheets);
  const top = sheets.at(-1);

  useEffect(() => {
    if (!top || Platform.OS !== 'android') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      top.dismiss();
      return true;
    });
    return () => back.remove();
  }, [top]);

  return (
    <>
      {/* Never flattened: hiding it would otherwise move every native screen to a new parent. */}
      <View collapsable={false} style={StyleSheet.absoluteFill} {...covered(top !== undefined)}>
        {children}
      </View>
      {sheets.map((sheet) => (
        <View key={sheet.id} collapsable={false} style={StyleSheet.absoluteFill} {...covered(sheet !== top)}>
          <DismissContext value={sheet.dismiss}>{sheet.content}</DismissContext>
        </View>
      ))}
    </>
  );
}
