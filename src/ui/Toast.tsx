import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { radii, sizes, spacing } from './tokens';
import { Touchable } from './Touchable';

const MESSAGE_TIMEOUT_MS = 3500;
const ACTION_TIMEOUT_MS = 7000;

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

const ShowToastContext = createContext<(toast: Toast) => void>(() => {
  throw new Error('useShowToast requires a ToastProvider');
});

/** Returns a function that shows a brief confirmation below the header. */
export function useShowToast(): (toast: Toast) => void {
  return useContext(ShowToastContext);
}

export function ToastProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast>();

  useEffect(() => {
    if (toast) {
      AccessibilityInfo.announceForAccessibility(toast.message);
      const timeoutMs = toast.action ? ACTION_TIMEOUT_MS : MESSAGE_TIMEOUT_MS;
      const timer = setTimeout(() => setToast(undefined), timeoutMs);
      return () => clearTimeout(timer);
    }
  }, [toast]);

  function runAction(): void {
    setToast(undefined);
    toast?.action?.onPress();
  }

  return (
    <ShowToastContext value={setToast}>
      {children}
      {toast && (
        <View
          style={[
            styles.overlay,
            { top: insets.top + sizes.header + spacing.lg },
          ]}
        >
          <Animated.View
            key={toast.message}
            entering={FadeInUp.duration(160)}
            style={styles.toast}
          >
            <Text variant="label" color="background" style={styles.message}>
              {toast.message}
            </Text>
            {toast.action && (
              <Touchable onPress={runAction} style={styles.action}>
                <Text
                  variant="title"
                  size={14}
                  color="background"
                  style={styles.actionLabel}
                >
                  {toast.action.label}
                </Text>
              </Touchable>
            )}
          </Animated.View>
        </View>
      )}
    </ShowToastContext>
  );
}

const useStyles = createThemedStyles(colors => ({
  overlay: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: 18,
    borderRadius: radii.card,
    backgroundColor: colors.textPrimary,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.3)',
    pointerEvents: 'box-none',
  },
  message: { flexShrink: 1, paddingVertical: 13 },
  action: { justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
}));
