import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, type ViewProps } from 'react-native';
import { Dock } from '../../ui/Dock';
import { spacing } from '../../ui/tokens';

const MIN_INSET_WINDOW_WIDTH = 350;

/** A dock for a row of seven keys, which on the smallest phones need the screen's margins too. */
export function KeypadDock({ style, ...viewProps }: ViewProps): ReactElement {
  const { width } = useWindowDimensions();
  return (
    <Dock
      {...viewProps}
      style={[style, width < MIN_INSET_WINDOW_WIDTH && styles.edgeToEdge]}
    />
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { marginHorizontal: -spacing.margin },
});
