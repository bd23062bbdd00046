import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { BrandMark } from './BrandMark';
import { Button } from './Button';
import type { IconComponent } from './Icon';
import { LargeTitle } from './LargeTitle';
import { Text } from './Text';
import { useTheme } from './theme';
import { IconTile } from './Tile';
import { spacing } from './tokens';
import { joinSentences, useAnnouncement } from './useAnnouncement';
import { useBreakpoints } from './useBreakpoints';

interface StateViewProps {
  /** The brand mark is shown when there is no icon. */
  icon?: IconComponent;
  title: string;
  message?: string;
  /** Has the screen reader speak the texts, because they replace the control that was in focus. */
  isError?: boolean;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

/** A centred empty, signed-out, offline or failed state. */
export function StateView({
  icon,
  title,
  message,
  isError = false,
  children,
}: StateViewProps): ReactElement {
  const { isShort, isTall } = useBreakpoints();
  useAnnouncement(isError ? joinSentences(title, message) : undefined);
  return (
    <View style={[styles.state, !isTall && styles.compactState]}>
      {!isShort && (
        <View style={styles.picture}>
          {icon ? <IconTile icon={icon} /> : <BrandMark />}
        </View>
      )}
      <LargeTitle size={26} align="center">
        {title}
      </LargeTitle>
      {message ? (
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      ) : null}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

interface ErrorStateProps {
  icon?: IconComponent;
  title: string;
  message: string;
  onRetry: () => void;
}

export function ErrorState({
  icon = TriangleAlert,
  onRetry,
  ...texts
}: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <StateView isError icon={icon} {...texts}>
      <Button label={t('common.retry')} onPress={onRetry} />
    </StateView>
  );
}

export function LoadingState({ message }: { message: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-busy style={styles.state}>
      <ActivityIndicator aria-hidden size="large" color={colors.primary} />
      <Text color="textSecondary" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  compactState: { padding: spacing.sm },
  picture: { alignItems: 'center', marginBottom: spacing.gap },
  actions: { gap: 10, marginTop: spacing.gap },
});
