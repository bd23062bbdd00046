import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BottomSheet } from '../../ui/BottomSheet';
import { Card } from '../../ui/Card';
import { Header } from '../../ui/Header';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import {
  listNotices,
  SECTIONS,
  type LicenceNotice,
  type Section,
} from './notices';

export function LicencesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [section, setSection] = useState<Section>('hymns');
  /** Kept after the text closes, for its exit animation. */
  const [openedNotice, setOpenedNotice] = useState<LicenceNotice>();
  const [isTextVisible, setIsTextVisible] = useState(false);
  const notices = useMemo(() => listNotices(section, t), [section, t]);

  function renderNotice({ item }: { item: LicenceNotice }): ReactElement {
    return (
      <Card isPadded={false} style={styles.notice}>
        <ListRow
          hasChevron
          title={item.name}
          subtitle={item.licence}
          onPress={() => {
            setOpenedNotice(item);
            setIsTextVisible(true);
          }}
        />
      </Card>
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <Header
          title={t('account.licences.title')}
          onBack={navigation.goBack}
        />
      }
    >
      <SegmentedControl
        label={t('account.licences.title')}
        options={SECTIONS.map(value => ({
          value,
          label: t(`account.licences.sections.${value}`),
        }))}
        value={section}
        onChange={setSection}
      />
      <FlashList key={section} data={notices} renderItem={renderNotice} />
      {openedNotice && (
        <BottomSheet
          isVisible={isTextVisible}
          title={openedNotice.name}
          message={openedNotice.licence}
          onClose={() => setIsTextVisible(false)}
        >
          <Text selectable>
            {openedNotice.text || t('account.licences.noText')}
          </Text>
        </BottomSheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ notice: { marginBottom: spacing.sm } });
