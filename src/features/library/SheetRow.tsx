import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import BookOpen from 'lucide-react-native/icons/book-open';
import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import Cloud from 'lucide-react-native/icons/cloud';
import FileMusic from 'lucide-react-native/icons/file-music';
import History from 'lucide-react-native/icons/history';
import Link from 'lucide-react-native/icons/link';
import Mic from 'lucide-react-native/icons/mic';
import PenLine from 'lucide-react-native/icons/pen-line';
import Upload from 'lucide-react-native/icons/upload';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { getTonicName } from '../../music/key';
import { SolfaLine } from '../../notation/SolfaLine';
import type { SheetEntry } from '../../sync/sheets/sheetEntry';
import { useAppSelector } from '../../sync/storeHooks';
import { Card } from '../../ui/Card';
import { Icon, type IconComponent } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { KeyTile } from '../../ui/Tile';
import { spacing, type ColorName } from '../../ui/tokens';
import { useBreakpoints } from '../../ui/useBreakpoints';
import { usePreference } from '../preferences/usePreference';
import { formatSheetDate } from './formatSheetDate';
import { isOwnSheet } from './libraryItems';

const ORIGIN_ICONS = {
  mic: Mic,
  upload: Upload,
  link: Link,
  import: FileMusic,
  typed: PenLine,
  hymn: BookOpen,
  choir: UsersRound,
};

interface Caption {
  icon: IconComponent;
  color: ColorName;
  details: string[];
  /** The details that fit a narrow row. Defaults to all of them. */
  shortDetails?: string[];
}

/** A lost edit replaces the usual details, so that its author learns of it without opening the sheet. */
function getCaption(
  entry: SheetEntry,
  accountId: string | undefined,
  t: TFunction,
): Caption {
  if (entry.lostVersionId) {
    return {
      icon: History,
      color: 'primary',
      details: [t('library.notices.lostEditTitle')],
    };
  }
  const origin = isOwnSheet(entry, accountId) ? entry.source : 'choir';
  const originText = t(
    entry.isRecoveredCopy
      ? 'library.row.recovered'
      : `library.row.sources.${origin}`,
  );
  const partsText = t('library.row.partCounts', { returnObjects: true })[
    entry.partNames.length - 1
  ];
  const dateText = formatSheetDate(entry.updatedAt, new Date(), t);
  return {
    icon: ORIGIN_ICONS[origin],
    color: 'textSecondary',
    details: [originText, partsText, dateText],
    shortDetails: [originText, dateText],
  };
}

interface SheetRowProps extends AccessibilityProps {
  entry: SheetEntry;
  /** The end of a swipe is not a press. */
  isSwiping?: boolean;
}

/** A sheet in a list. Pressing it opens the sheet. */
export function SheetRow({
  entry,
  isSwiping = false,
  ...accessibilityProps
}: SheetRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isNarrow } = useBreakpoints();
  const [naming] = usePreference('solfaNaming');
  const accountId = useAppSelector(state => state.account?.id);

  const title = entry.title || t('library.row.untitled');
  const {
    icon,
    color,
    details,
    shortDetails = details,
  } = getCaption(entry, accountId, t);
  const keyName = `${t(
    `common.tonicSyllable.${entry.key.mode}`,
  )} ${getTonicName(entry.key)}`;
  const isCached = entry.cachedRevision !== null;
  const availability = t(
    isCached ? 'library.row.availableOffline' : 'library.row.notDownloaded',
  );

  return (
    <Card
      {...accessibilityProps}
      aria-label={[title, keyName, ...details, availability].join(', ')}
      isPadded={false}
      style={styles.row}
      onPress={() =>
        !isSwiping && navigation.navigate('Sheet', { sheetId: entry.id })
      }
    >
      <KeyTile musicKey={entry.key} />
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={3}>
          {title}
        </Text>
        <SolfaLine
          size={15}
          maxFontScale={1.5}
          style={styles.solfa}
          solfa={entry.openingSolfa[naming] ?? entry.openingSolfa.standard}
        />
        <View style={styles.details}>
          <Icon icon={icon} color={color} size={14} />
          <Text
            variant="caption"
            color={color}
            maxFontScale={1.5}
            numberOfLines={2}
            style={styles.texts}
          >
            {(isNarrow ? shortDetails : details).join(' · ')}
          </Text>
        </View>
      </View>
      <Icon
        icon={isCached ? CircleArrowDown : Cloud}
        color={isCached ? 'success' : 'textSecondary'}
        size={20}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    padding: spacing.gap,
  },
  texts: { flex: 1 },
  solfa: { letterSpacing: 0.5 },
  details: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginTop: 1,
  },
});
