import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Account } from '../../api/endpoints.generated';
import { Avatar } from '../../ui/Avatar';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { sizes, spacing } from '../../ui/tokens';
import { useBreakpoints } from '../../ui/useBreakpoints';
import { RenameAccountSheet } from './RenameAccountSheet';

export function ProfileCard({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation();
  const { isNarrow } = useBreakpoints();
  const [isRenaming, setIsRenaming] = useState(false);
  return (
    <>
      <Card style={styles.card}>
        {!isNarrow && <Avatar name={account.displayName} size={sizes.tile} />}
        <View style={styles.texts}>
          <Text variant="title" maxFontScale={1.6} numberOfLines={2}>
            {account.displayName}
          </Text>
          <Text variant="caption" color="textSecondary" maxFontScale={1.6}>
            {account.email}
          </Text>
        </View>
        <IconButton
          isOutlined
          icon={Pencil}
          label={t('account.rename.title')}
          onPress={() => setIsRenaming(true)}
        />
      </Card>
      <RenameAccountSheet
        isVisible={isRenaming}
        currentName={account.displayName}
        onClose={() => setIsRenaming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.gap,
  },
  texts: { flex: 1 },
});
