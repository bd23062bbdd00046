import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Card } from './Card';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { radii, spacing } from './tokens';
import { joinSentences, useAnnouncement } from './useAnnouncement';

/** At normal text size. The buttons wrap below a message that would be narrower. */
const MIN_MESSAGE_WIDTH = 150;
const MIN_TITLED_MESSAGE_WIDTH = 220;

interface BannerProps {
  title?: string;
  message: string;
  icon?: IconComponent;
  isError?: boolean;
  /** Has the screen reader speak the notice when it appears. Defaults to `isError`. */
  isAnnounced?: boolean;
  /** Compact buttons, beside the message when they fit and below it otherwise. */
  children?: ReactNode;
}

/** An inline notice that stays until its cause is gone. */
export function Banner({
  title,
  message,
  isError = false,
  isAnnounced = isError,
  icon = isError ? TriangleAlert : Info,
  children,
}: BannerProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const styles = useStyles();
  const minWidth = title ? MIN_TITLED_MESSAGE_WIDTH : MIN_MESSAGE_WIDTH;
  useAnnouncement(isAnnounced ? joinSentences(title, message) : undefined);
  return (
    <Card
      role={isError ? 'alert' : 'status'}
      aria-live={isAnnounced ? undefined : 'polite'}
      isPadded={false}
      style={[styles.banner, isError && styles.error]}
    >
      <View style={[styles.notice, { flexBasis: minWidth * fontScale }]}>
        <Icon icon={icon} color={isError ? 'danger' : 'primary'} size={20} />
        <View style={styles.texts}>
          {title ? (
            <Text variant="label" size={15}>
              {title}
            </Text>
          ) : null}
          <Text
            variant="caption"
            color={title ? 'textSecondary' : 'textPrimary'}
          >
            {message}
          </Text>
        </View>
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: 6,
    borderRadius: radii.button,
  },
  error: { borderColor: colors.danger, borderTopColor: colors.danger },
  notice: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.sm,
  },
  texts: { flex: 1 },
  actions: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
}));
