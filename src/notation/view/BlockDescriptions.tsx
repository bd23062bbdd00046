import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PartNote } from '../drawing';
import { System } from '../layout/System';
import type { TextBlock } from '../layout/textBlocks';
import { describeSystem, type Description } from './describeSystem';
import type { FlowBlock } from './ScoreFlow';
import { PAGE_PADDING, type Viewport } from './viewport';

function describeTextBlock(
  { texts, height }: TextBlock,
  pageWidth: number,
): Description[] {
  const width = pageWidth / texts.length;
  return texts.map((text, index) => ({
    text,
    box: { x: index * width, y: 0, width, height },
  }));
}

type BlockDescriptionsProps = FlowBlock &
  Pick<Viewport, 'scale' | 'pageWidth'> & {
    onActivateNote?: (note: PartNote) => void;
  };

const ACTIVATE_ACTIONS = [{ name: 'activate' }];

/** Invisible views over a drawn block, through which a screen reader reads it and chooses a part. */
export function BlockDescriptions({
  block,
  top,
  scale,
  pageWidth,
  onActivateNote,
}: BlockDescriptionsProps): ReactElement[] {
  const { t } = useTranslation();
  const descriptions = useMemo(
    () =>
      block instanceof System
        ? describeSystem(block, t)
        : describeTextBlock(block, pageWidth),
    [block, pageWidth, t],
  );
  const hint = t('notation.spoken.partHint');
  return descriptions.map(({ text, box, firstNote }, index) => (
    <View
      key={index}
      accessible
      role="group"
      aria-label={text}
      {...(firstNote &&
        onActivateNote && {
          accessibilityHint: hint,
          // VoiceOver sends the tap, and TalkBack the action.
          onAccessibilityTap: () => onActivateNote(firstNote),
          accessibilityActions: ACTIVATE_ACTIONS,
          onAccessibilityAction: () => onActivateNote(firstNote),
        })}
      style={[
        styles.description,
        {
          left: PAGE_PADDING + box.x * scale,
          top: PAGE_PADDING + (top + box.y) * scale,
          width: box.width * scale,
          height: box.height * scale,
        },
      ]}
    />
  ));
}

const styles = StyleSheet.create({ description: { position: 'absolute' } });
