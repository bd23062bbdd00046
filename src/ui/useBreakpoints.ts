import { useWindowDimensions } from 'react-native';

interface Breakpoints {
  /** A small phone, or large text: stack what would otherwise be a row. */
  isNarrow: boolean;
  /** A tablet or a phone in landscape: two columns fit. */
  isWide: boolean;
  /** A phone in landscape: keep fixed bars low. */
  isShort: boolean;
  /** There is room for large titles and illustrations above the controls. */
  isTall: boolean;
}

export function useBreakpoints(): Breakpoints {
  const { width, height, fontScale } = useWindowDimensions();
  const scaledWidth = width / Math.max(1, fontScale);
  const scaledHeight = height / Math.max(1, fontScale);
  return {
    isNarrow: scaledWidth < 340,
    isWide: scaledWidth >= 640,
    isShort: height < 500,
    isTall: scaledHeight >= 720,
  };
}
