import {
  Canvas,
  Group,
  Picture,
  type SkPicture,
} from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import type { PartNote } from '../drawing';
import { System } from '../layout/System';
import type { FlowBlock } from './ScoreFlow';
import type { ScoreMarks, ScorePainter } from './ScorePainter';
import { PAGE_PADDING } from './viewport';

interface ScoreCanvasProps {
  blocks: FlowBlock[];
  painter: ScorePainter;
  marks: ScoreMarks;
  selection: PartNote | undefined;
  cursorPicture: SharedValue<SkPicture>;
  scrollOffset: SharedValue<number>;
  scale: number;
}

/** One canvas the size of the view. Scrolling moves its pictures on the UI thread. */
export function ScoreCanvas({
  blocks,
  painter,
  marks,
  selection,
  cursorPicture,
  scrollOffset,
  scale,
}: ScoreCanvasProps): ReactElement {
  const transform = useDerivedValue(() => [
    { translateX: PAGE_PADDING },
    { translateY: PAGE_PADDING - scrollOffset.get() },
  ]);
  return (
    <Canvas style={styles.canvas}>
      <Group transform={transform}>
        <Group transform={[{ scale }]}>
          {blocks.map(({ block, top }) => (
            <Group key={top} transform={[{ translateY: top }]}>
              {block instanceof System && (
                <Picture
                  picture={painter.recordMarks(block, marks, selection)}
                />
              )}
              <Picture picture={painter.getBlockPicture(block)} />
            </Group>
          ))}
          <Picture picture={cursorPicture} />
        </Group>
      </Group>
    </Canvas>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
