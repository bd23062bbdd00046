import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackgroundGradient } from './BackgroundGradient';
import { sizes, spacing } from './tokens';

interface ScreenProps {
  header?: ReactNode;
  /** A dock or main button, fixed above the home indicator and the keyboard. */
  footer?: ReactNode;
  /** False when the content scrolls itself, as lists and scores do. */
  isScrollable?: boolean;
  /** Lets the content use most of a tablet's width. */
  isWide?: boolean;
  children: ReactNode;
}

/** The frame of every screen: background, safe areas, side margins and keyboard avoidance. */
export function Screen({
  header,
  footer,
  isScrollable = true,
  isWide = false,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomPadding = hasTabBar ? 0 : Math.max(insets.bottom, spacing.gap);
  const frame = {
    maxWidth:
      (isWide ? sizes.wideContentMaxWidth : sizes.contentMaxWidth) +
      insets.left +
      insets.right,
    paddingTop: insets.top + spacing.sm,
    paddingBottom: bottomPadding,
    paddingLeft: insets.left + spacing.margin,
    paddingRight: insets.right + spacing.margin,
  };
  return (
    <View style={styles.fill}>
      <BackgroundGradient />
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the home indicator, so that inset is not kept above it.
        keyboardVerticalOffset={spacing.gap - bottomPadding}
        style={styles.fill}
      >
        <View style={[styles.column, frame]}>
          {header}
          {isScrollable ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              showsVerticalScrollIndicator={false}
              style={styles.fill}
              contentContainerStyle={styles.scrollContent}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={styles.fixedContent}>{children}</View>
          )}
          {footer}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: '100%', alignSelf: 'center', gap: spacing.gap },
  scrollContent: { flexGrow: 1, gap: spacing.gap, paddingBottom: spacing.gap },
  fixedContent: { flex: 1, gap: spacing.gap },
});
