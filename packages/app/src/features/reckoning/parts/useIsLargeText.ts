import { useWindowDimensions } from 'react-native';

const MIN_WIDTH_FOR_COLUMNS = 300;

/** True when the system font scale leaves too little width for a row of four columns. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_WIDTH_FOR_COLUMNS;
}
