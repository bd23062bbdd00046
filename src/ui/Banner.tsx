import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './Card';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { radii, spacing } from './tokens';
import { useAnnouncement } from './useAnnouncement';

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
  const fullText = title ? `${title}. ${message}` : message;
  useAnnouncement(isError ? fullText : undefined);
  return (
    <Card
      role={isError ? 'alert' : 'status'}
      aria-live={isError ? undefined : 'polite'}
      isPadded={false}
      style={styles.banner}
    >
      <View style={styles.notice}>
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
    flexBasis: 190,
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
