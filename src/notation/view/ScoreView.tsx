import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { ErrorState } from '../../ui/StateView';
import { ScorePage, type ScoreViewProps } from './ScorePage';
import { useSkiaRenderer } from './useSkiaRenderer';
import type { ViewSize } from './viewport';

/** A scrolling page of solfa, staff or both, which fills its parent. */
export const ScoreView = memo((props: ScoreViewProps): ReactElement => {
  const { t } = useTranslation();
  const { renderer, hasFailed, retry } = useSkiaRenderer();
  const [size, setSize] = useState<ViewSize | null>(null);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that another one covers may report no size; its page is kept.
    if (layout.width > 0 && layout.height > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  }

  return (
    <View style={styles.view} onLayout={handleLayout}>
      {renderer && size && (
        <ScorePage {...props} renderer={renderer} size={size} />
      )}
      {hasFailed && (
        <ErrorState
          title={t('notation.fontsFailed.title')}
          message={t('notation.fontsFailed.message')}
          onRetry={retry}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({ view: { flex: 1 } });
