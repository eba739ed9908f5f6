import { ESLint } from 'eslint';
import { describe, expect, it } from 'vitest';

const eslint = new ESLint({ ruleFilter: ({ ruleId }) => /^(foreword\/|no-restricted-(syntax|globals))/.test(ruleId) });

const PRELUDE = `
  import { Text, View } from 'react-native';
  import { usePanGesture } from 'react-native-gesture-handler';
  import { useDerivedValue, useSharedValue, withTiming } from 'react-native-reanimated';
  import { scheduleOnRN } from 'react-native-worklets';
  import { clamp } from 'es-toolkit';
  declare const onChange: (value: number) => void;
  declare function Area(props: {
    /** @worklet */
    hitTest: (x: number) => void;
  }): null;
  const offset = useSharedValue(0);
`;

/** Lints `code` under the repository's configuration, as if it were the content of an app file. */
async function lintAppCode(code) {
  const [{ messages }] = await eslint.lintText(PRELUDE + code, { filePath: 'packages/app/src/App.tsx' });
  return messages.map(({ message }) => message);
}

describe('worklet safety', () => {
  it.each([
    ['a library function', 'useDerivedValue(() => clamp(offset.get(), 0, 1))', 'clamp is not a worklet'],
    ['a callback in a gesture', 'usePanGesture({ onUpdate: ({ x }) => onChange(x) })', 'onChange is not a worklet'],
    ['a named gesture callback', 'const onBegin = () => onChange(0); usePanGesture({ onBegin })', 'is not a worklet'],
    ['a callback after an animation', 'withTiming(1, {}, () => onChange(1))', 'onChange is not a worklet'],
    ['a function passed by reference', 'useDerivedValue(() => [1].map(onChange))', 'onChange is not a worklet'],
    ['a later worklet', "function a() { 'worklet'; b(); } function b() { 'worklet'; }", 'b must be declared above'],
    ['a later constant', "function a() { 'worklet'; return { SIZE }; } const SIZE = 1;", 'SIZE must be declared above'],
    ['a plain function for a @worklet prop', '<Area hitTest={onChange} />', 'hitTest is called on the UI thread'],
    ['a plain function for a @worklet option', 'Area({ hitTest: (x) => x })', 'hitTest is called on the UI thread'],
    ['scheduling an inline function', 'useDerivedValue(() => scheduleOnRN(() => 1))', 'outside the worklet'],
  ])('rejects %s', async (_name, code, expectedMessage) => {
    expect(await lintAppCode(code)).toEqual([expect.stringContaining(expectedMessage)]);
  });

  it.each([
    ['built-ins and Reanimated', 'useDerivedValue(() => withTiming(Math.max(...[offset.get()].map((x) => x * 2))))'],
    ['an earlier worklet', "function a() { 'worklet'; } useDerivedValue(() => a())"],
    ['a worklet for a @worklet prop', "<Area hitTest={() => { 'worklet'; }} />"],
    ['calling a @worklet prop', '({ hitTest }: Parameters<typeof Area>[0]) => useDerivedValue(() => hitTest(1))'],
    ['scheduleOnRN', 'usePanGesture({ onUpdate: ({ x }) => scheduleOnRN(onChange, x) })'],
    ['a gesture on the JavaScript thread', 'usePanGesture({ runOnJS: true, onUpdate: ({ x }) => onChange(x) })'],
  ])('accepts %s', async (_name, code) => {
    expect(await lintAppCode(code)).toEqual([]);
  });
});

describe('Hermes compatibility', () => {
  it.each([
    'new Intl.PluralRules()',
    "new Intl.NumberFormat('en', { notation: 'compact' })",
    "(1).toLocaleString('en', { signDisplay: 'always' })",
    'new Intl.NumberFormat().formatToParts(1)',
    '/[a]/v',
  ])('rejects %s', async (code) => {
    expect(await lintAppCode(code)).toEqual([expect.stringContaining('Hermes')]);
  });

  it('accepts plain number formatting', async () => {
    expect(await lintAppCode("new Intl.NumberFormat('en-GB', { maximumFractionDigits: 1 }).format(1)")).toEqual([]);
  });
});

describe('text outside Text', () => {
  it.each(['<View>Hello</View>', '<View>{offset.get() && <View />}</View>'])('rejects %s', async (code) => {
    expect(await lintAppCode(code)).toEqual([expect.stringContaining('inside a Text')]);
  });

  it.each(['<Text>Hello {offset.get()}</Text>', '<View>{String(offset) && <View />}</View>'])(
    'accepts %s',
    async (code) => {
      expect(await lintAppCode(code)).toEqual([]);
    },
  );
});
