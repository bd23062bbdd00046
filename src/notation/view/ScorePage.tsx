import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import type { PartName } from '../../music/score';
import { getNoteStartTick } from '../../music/time';
import { useTheme } from '../../ui/theme';
import type { SkiaRenderer } from '../renderers/SkiaRenderer';
import { BlockDescriptions } from './BlockDescriptions';
import {
  createPressedNote,
  findNoteAt,
  resolveLocation,
  type NoteLocation,
  type PressedNote,
} from './noteLocation';
import { getSelectionRange } from './revealedRanges';
import { ScoreCanvas } from './ScoreCanvas';
import { ScorePainter, type ScoreMarks } from './ScorePainter';
import { ScoreScrollView } from './ScoreScrollView';
import { useCursorPicture } from './useCursorPicture';
import { useScoreFlow, type ScoreContentProps } from './useScoreFlow';
import { useScoreScroll, type ScrollDirection } from './useScoreScroll';
import {
  clampZoom,
  getViewport,
  PAGE_PADDING,
  type ViewSize,
} from './viewport';

export interface ScoreViewProps extends ScoreContentProps, ScoreMarks {
  /** 1 is the normal size. A pinch changes it only when `onZoomChange` is given. */
  zoom?: number;
  onZoomChange?: (zoom: number) => void;
  /** A tick in written order. A negative value hides the cursor. */
  cursorTick?: SharedValue<number>;
  /** Outlined, and scrolled into view. */
  selectedNote?: NoteLocation | null;
  /** Drawn in its voice colour, with the other parts muted. */
  emphasisedPart?: PartName;
  onNotePress?: (note: PressedNote) => void;
  /** Called repeatedly while the user scrolls. */
  onScrollDirectionChange?: (direction: ScrollDirection) => void;
}

interface ScorePageProps extends ScoreViewProps {
  renderer: SkiaRenderer;
  size: ViewSize;
}

/** A canvas behind a transparent scroll view, which takes the touches and holds the descriptions. */
export function ScorePage(props: ScorePageProps): ReactElement {
  const {
    score,
    renderer,
    size,
    zoom = 1,
    selectedNote,
    emphasisedPart,
    onNotePress,
  } = props;
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [pinchZoom, setPinchZoom] = useState<number | null>(null);
  const shownZoom = pinchZoom ?? zoom;
  const viewport = useMemo(
    () => getViewport(size, shownZoom, fontScale),
    [size, shownZoom, fontScale],
  );
  const { scale, pageWidth } = viewport;
  const painter = useMemo(
    () => new ScorePainter(renderer, colors, emphasisedPart),
    [renderer, colors, emphasisedPart],
  );
  const flow = useScoreFlow(props, pageWidth, renderer.measureText);
  const { scrollRef, scrollOffset, drawnRange, revealRange } = useScoreScroll(
    flow,
    viewport,
    props.onScrollDirectionChange,
  );
  const cursorPicture = useCursorPicture(
    props.cursorTick,
    flow,
    painter,
    revealRange,
    props.shadedBars?.lastBar,
  );

  const { partName, noteIndex = 0 } = selectedNote ?? {};
  const selection = useMemo(
    () => partName && resolveLocation(score, { partName, noteIndex }),
    [score, partName, noteIndex],
  );
  const { barSpans } = flow.layout.context;
  const revealedTick = selection
    ? getNoteStartTick(barSpans, selection.note)
    : barSpans.find(span => span.bar.number === props.shadedBars?.firstBar)
        ?.startTick;
  const revealedSystem = flow.findSystemAtTick(revealedTick ?? -1);
  const viewHeight = viewport.height / scale;
  useEffect(() => {
    if (revealedSystem) {
      revealRange(getSelectionRange(revealedSystem, selection, viewHeight));
    }
  }, [revealedTick, revealedSystem, revealRange, selection, viewHeight]);

  function handleTap(x: number, y: number): void {
    const note = findNoteAt(
      score,
      flow,
      (x - PAGE_PADDING) / scale,
      (y - PAGE_PADDING) / scale,
    );
    if (note) {
      onNotePress?.(note);
    }
  }

  function handlePinch(pinchScale: number): void {
    if (props.onZoomChange) {
      setPinchZoom(clampZoom(zoom * pinchScale, size, fontScale));
    }
  }

  function handlePinchEnd(pinchScale: number): void {
    props.onZoomChange?.(clampZoom(zoom * pinchScale, size, fontScale));
    setPinchZoom(null);
  }

  const blocks = flow.getBlocksBetween(drawnRange.top, drawnRange.bottom);
  return (
    <>
      <ScoreCanvas
        blocks={blocks}
        painter={painter}
        marks={props}
        selection={selection}
        cursorPicture={cursorPicture}
        scrollOffset={scrollOffset}
        scale={scale}
      />
      <ScoreScrollView
        scrollRef={scrollRef}
        contentHeight={flow.estimateHeight() * scale + 2 * PAGE_PADDING}
        onTap={handleTap}
        onPinch={handlePinch}
        onPinchEnd={handlePinchEnd}
      >
        {blocks.map(({ block, top }) => (
          <BlockDescriptions
            key={top}
            block={block}
            top={top}
            scale={scale}
            pageWidth={pageWidth}
            onActivateNote={
              onNotePress &&
              (note => onNotePress(createPressedNote(score, flow, note)))
            }
          />
        ))}
      </ScoreScrollView>
    </>
  );
}
