import Trash2 from 'lucide-react-native/icons/trash-2';
import { memo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import type { SheetEntry } from '../../sync/sheets/sheetEntry';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { SheetRow } from './SheetRow';

const HINT_WIDTH = 96;

/** Slides in with the row, because the translucent card would not hide it. */
function DeleteHint({
  translation,
}: {
  translation: SharedValue<number>;
}): ReactElement {
  const { t } = useTranslation();
  const position = useAnimatedStyle(() => ({
    transform: [{ translateX: translation.value + HINT_WIDTH }],
  }));
  return (
    <Animated.View aria-hidden style={[styles.hint, position]}>
      <Icon icon={Trash2} color="danger" />
      <Text variant="small" color="danger" maxFontScale={1.25}>
        {t('common.delete')}
      </Text>
    </Animated.View>
  );
}

function renderDeleteHint(
  _progress: SharedValue<number>,
  translation: SharedValue<number>,
): ReactElement {
  return <DeleteHint translation={translation} />;
}

interface DeletableSheetRowProps {
  entry: SheetEntry;
  /** Called after a swipe to the left, or the screen reader's equivalent action. */
  onDeleteRequest: (sheetId: string) => void;
}

export const DeletableSheetRow = memo(
  ({ entry, onDeleteRequest }: DeletableSheetRowProps): ReactElement => {
    const { t } = useTranslation();
    const swipeable = useRef<SwipeableMethods>(null);
    const [isSwiping, setIsSwiping] = useState(false);
    return (
      <Swipeable
        ref={swipeable}
        enabled={entry.canDelete}
        containerStyle={styles.row}
        renderRightActions={renderDeleteHint}
        onSwipeableOpenStartDrag={() => setIsSwiping(true)}
        onSwipeableClose={() => setIsSwiping(false)}
        onSwipeableWillOpen={() => {
          swipeable.current?.close();
          onDeleteRequest(entry.id);
        }}
      >
        <SheetRow
          entry={entry}
          isSwiping={isSwiping}
          accessibilityActions={
            entry.canDelete
              ? [{ name: 'delete', label: t('common.delete') }]
              : []
          }
          onAccessibilityAction={() => onDeleteRequest(entry.id)}
        />
      </Swipeable>
    );
  },
);

const styles = StyleSheet.create({
  row: { marginBottom: spacing.gap },
  hint: {
    width: HINT_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});
