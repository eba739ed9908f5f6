import type { CalendarDate, Clock } from '@foreword/domain/time';
import type { ComponentType, PropsWithChildren, Ref } from 'react';
import type { ScrollViewInstance, ScrollViewProps, ViewProps } from 'react-native';

export interface DeviceClock extends Clock {
  uses24Hours: boolean;
}

export interface Connectivity {
  /** Reports the present state, then every change, until the returned function is called. */
  watch: (listener: (isOnline: boolean) => void) => () => void;
}

export interface Haptics {
  /** A step passed under the finger. */
  tick: () => void;
  success: () => void;
  warning: () => void;
}

export interface Keyboard {
  /** Keeps the caret in sight, `bottomOffset` points above the keyboard. */
  AwareScrollView: ComponentType<ScrollViewProps & { ref?: Ref<ScrollViewInstance>; bottomOffset: number }>;
  /** Pads its bottom edge by as much as the keyboard covers. */
  AvoidingView: ComponentType<PropsWithChildren<Pick<ViewProps, 'style'>>>;
  /** Lifts a `Footer` to rest on top of the keyboard. */
  StickyView: ComponentType<PropsWithChildren>;
}

export interface DatePicker {
  pick: (options: { value: CalendarDate; earliest: CalendarDate }) => Promise<CalendarDate | undefined>;
}

export interface WebPageProps {
  url: string;
  /** From 0 to 1. */
  onProgress: (done: number) => void;
  onNavigate: (url: string) => void;
  onError: () => void;
}

export interface InAppBrowser {
  /** Fills its parent. Loads only http and https, starts with no cookies and gets no permissions. */
  Page: ComponentType<WebPageProps>;
}

export interface SystemSettings {
  /** Foreword's page, where permissions are switched on. */
  open: () => void;
  /** Makes the system's own parts (keyboard, pickers, share sheet) match the app. */
  setColourScheme: (scheme: 'system' | 'light' | 'dark') => void;
}
