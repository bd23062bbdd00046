import type {
  SkCanvas,
  Skia,
  SkPaint,
  SkParagraph,
  SkParagraphBuilder,
  SkTypeface,
} from '@shopify/react-native-skia';
import {
  getPathData,
  getTextRun,
  type DrawCommand,
  type Role,
  type TextRun,
} from '../drawing';
import {
  createTextMeasurer,
  FONT_NAMES,
  type FontData,
  type MeasureText,
  type TextFont,
} from '../fonts';

export type GetColor = (role: Role) => string;

/** Large enough that rounding in the font's metrics does not matter. */
const MEASURING_FONT_SIZE = 100;
const UNWRAPPED_WIDTH = 1e7;
/** Native Skia reports 1 MB to the garbage collector for each paragraph. */
const MAX_CACHED_PARAGRAPHS = 250;

interface ShapedText {
  paragraph: SkParagraph;
  baseline: number;
}

function loadTypeface(skia: typeof Skia, base64: string): SkTypeface {
  const typeface = skia.Typeface.MakeFreeTypeFaceFromData(
    skia.Data.fromBase64(base64),
  );
  if (!typeface) {
    throw new Error('Skia could not parse a font file');
  }
  return typeface;
}

/** Measures and draws with Skia. Text goes through Paragraph, which positions tone marks. */
export class SkiaRenderer {
  readonly measureText: MeasureText;
  private readonly paragraphBuilder: SkParagraphBuilder;
  private readonly paints = new Map<string, SkPaint>();
  private readonly shapedTexts = new Map<string, ShapedText>();

  constructor(private readonly skia: typeof Skia, fontData: FontData) {
    const fontProvider = skia.TypefaceFontProvider.Make();
    for (const name of FONT_NAMES) {
      fontProvider.registerFont(
        loadTypeface(skia, fontData[name]),
        `score-${name}`,
      );
    }
    this.paragraphBuilder = skia.ParagraphBuilder.Make({}, fontProvider);
    this.measureText = createTextMeasurer((text, name) => {
      const font = { name, size: MEASURING_FONT_SIZE };
      const paragraph = this.buildParagraph(text, font, 'black');
      const width = paragraph.getMaxIntrinsicWidth();
      paragraph.dispose();
      return width / MEASURING_FONT_SIZE;
    });
  }

  drawCommands(
    canvas: SkCanvas,
    commands: DrawCommand[],
    getColor: GetColor,
  ): void {
    for (const command of commands) {
      this.drawCommand(canvas, command, getColor(command.role));
    }
  }

  private drawCommand(
    canvas: SkCanvas,
    command: DrawCommand,
    color: string,
  ): void {
    switch (command.kind) {
      case 'text':
      case 'glyph': {
        const { paragraph, baseline } = this.getShapedText(
          getTextRun(command),
          color,
        );
        paragraph.paint(canvas, command.x, command.y - baseline);
        break;
      }
      case 'rect':
        canvas.drawRect(command, this.getPaint(color));
        break;
      case 'polygon':
      case 'curve': {
        const path = this.skia.Path.MakeFromSVGString(getPathData(command));
        if (path) {
          canvas.drawPath(path, this.getPaint(color));
          path.dispose();
        }
      }
    }
  }

  private getPaint(color: string): SkPaint {
    let paint = this.paints.get(color);
    if (!paint) {
      paint = this.skia.Paint();
      paint.setColor(this.skia.Color(color));
      this.paints.set(color, paint);
    }
    return paint;
  }

  private buildParagraph(
    text: string,
    font: TextFont,
    color: string,
  ): SkParagraph {
    this.paragraphBuilder.reset();
    this.paragraphBuilder.pushStyle({
      color: this.skia.Color(color),
      fontFamilies: [`score-${font.name}`, 'score-music'],
      fontSize: font.size,
    });
    this.paragraphBuilder.addText(text);
    const paragraph = this.paragraphBuilder.build();
    paragraph.layout(UNWRAPPED_WIDTH);
    return paragraph;
  }

  private getShapedText({ text, font }: TextRun, color: string): ShapedText {
    const key = `${font.name} ${font.size} ${color} ${text}`;
    let shapedText = this.shapedTexts.get(key);
    if (!shapedText) {
      if (this.shapedTexts.size >= MAX_CACHED_PARAGRAPHS) {
        this.shapedTexts.forEach(cached => cached.paragraph.dispose());
        this.shapedTexts.clear();
      }
      const paragraph = this.buildParagraph(text, font, color);
      // Paragraph paints on a rounded baseline. Empty text has no line.
      const baseline = Math.round(paragraph.getLineMetrics()[0]?.baseline ?? 0);
      shapedText = { paragraph, baseline };
      this.shapedTexts.set(key, shapedText);
    }
    return shapedText;
  }
}
