import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from './Card';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { radii, spacing } from './tokens';
import { useAnnouncement } from './useAnnouncement';

/** At normal text size. The buttons wrap below a message that would be narrower. */
const MIN_NOTICE_WIDTH = 190;

interface BannerProps {
  title?: string;
  message: string;
  icon?: IconComponent;
  isError?: boolean;
  /** Compact buttons, beside the message when they fit and below it otherwise. */
  children?: ReactNode;
}

/** An inline notice that stays until its cause is gone. */
export function Banner({
  title,
  message,
  isError = false,
  icon = isError ? TriangleAlert : Info,
  children,
}: BannerProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const fullText = title ? `${title}. ${message}` : message;
  useAnnouncement(isError ? fullText : undefined);
  return (
    <Card
      role={isError ? 'alert' : 'status'}
      aria-live={isError ? undefined : 'polite'}
      isPadded={false}
      style={styles.banner}
    >
      <View
        style={[styles.notice, { flexBasis: MIN_NOTICE_WIDTH * fontScale }]}
      >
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

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: 6,
    borderRadius: radii.button,
  },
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
});
