import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Platform,
  Pressable,
  ScrollView,
  View,
} from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { LargeTitle } from './LargeTitle';
import { useQueuedModal } from './modalQueue';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { radii, sizes, spacing } from './tokens';

const TRANSITION_MS = 200;
/** iOS dismisses the view controller after the exit animation, and presents nothing until then. */
const IOS_DISMISSAL_MS = 100;

export interface BottomSheetProps {
  isVisible: boolean;
  title: string;
  message?: string;
  /** Buttons that stay below the scrolling content. */
  footer?: ReactNode;
  /** Called for the close button, the backdrop and Android's back button. */
  onClose: () => void;
  /** Called when the exit animation has ended. */
  onHidden?: () => void;
  children?: ReactNode;
}

/** Render bottom sheets as siblings: one nested in another is unmounted with it. */
export function BottomSheet({
  isVisible,
  title,
  message,
  footer,
  onClose,
  onHidden,
  children,
}: BottomSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const modal = useQueuedModal(isVisible);
  const transitionMs = useReducedMotion() ? 1 : TRANSITION_MS;
  const safeArea = {
    marginTop: insets.top + spacing.lg,
    paddingBottom: Math.max(insets.bottom, spacing.margin),
  };

  function finishHiding(): void {
    modal.markHidden();
    onHidden?.();
  }

  return (
    <Modal
      isVisible={modal.isVisible}
      animationInTiming={transitionMs}
      animationOutTiming={transitionMs}
      backdropTransitionInTiming={transitionMs}
      backdropTransitionOutTiming={transitionMs}
      // The library's own backdrop is an unlabelled stop for screen readers.
      customBackdrop={
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={styles.backdrop}
        />
      }
      backdropOpacity={0.62}
      deviceWidth={frame.width}
      deviceHeight={frame.height}
      statusBarTranslucent
      useNativeDriver
      onBackButtonPress={onClose}
      onModalHide={() =>
        Platform.OS === 'ios'
          ? setTimeout(finishHiding, IOS_DISMISSAL_MS)
          : finishHiding()
      }
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={spacing.margin - safeArea.paddingBottom}
        style={[styles.overlay, !isVisible && styles.closingOverlay]}
      >
        <View onAccessibilityEscape={onClose} style={[styles.sheet, safeArea]}>
          <View style={styles.titleRow}>
            <LargeTitle size={25} numberOfLines={3} style={styles.title}>
              {title}
            </LargeTitle>
            <IconButton
              icon={X}
              color="textSecondary"
              label={t('common.close')}
              onPress={onClose}
            />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {message ? <Text color="textSecondary">{message}</Text> : null}
            {children}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const SIDE_PADDING = 18;

const useStyles = createThemedStyles(colors => ({
  modal: { margin: 0 },
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  overlay: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  // Absorbs the second tap of a double tap during the exit animation.
  closingOverlay: { pointerEvents: 'box-only' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
    borderTopLeftRadius: radii.dock,
    borderTopRightRadius: radii.dock,
    borderTopWidth: 1,
    borderColor: colors.borderHighlight,
    backgroundColor: colors.surface,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingTop: spacing.margin,
    paddingLeft: SIDE_PADDING,
    paddingRight: spacing.sm,
  },
  title: { flex: 1, paddingVertical: 7 },
  content: {
    gap: spacing.gap,
    paddingHorizontal: SIDE_PADDING,
    paddingVertical: spacing.xs,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: SIDE_PADDING,
    paddingTop: spacing.gap,
  },
}));
