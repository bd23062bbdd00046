import type { MeasureText, TextFont } from '../../fonts';

/** A character with its combining marks, or a surrogate pair. */
const CHARACTER_PATTERN = /.[\udc00-\udfff]?[\u0300-\u036f]*/g;

function fillLines(
  tokens: string[],
  separator: string,
  maxWidth: number,
  measureWidth: (text: string) => number,
): string[] {
  const lines: string[] = [];
  const separatorWidth = measureWidth(separator);
  let lineWidth = Infinity;
  for (const token of tokens) {
    const tokenWidth = measureWidth(token);
    lineWidth += separatorWidth + tokenWidth;
    if (lineWidth > maxWidth) {
      lines.push(token);
      lineWidth = tokenWidth;
    } else {
      lines[lines.length - 1] += separator + token;
    }
  }
  return lines;
}

/** Breaks `text` at spaces, and inside a word that is wider than `maxWidth`. */
export function wrapText(
  text: string,
  font: TextFont,
  maxWidth: number,
  measureText: MeasureText,
): string[] {
  const line = text.replace(/\s+/g, ' ').trim();
  if (measureText(line, font) <= maxWidth) {
    return [line];
  }
  const measureWidth = (part: string): number => measureText(part, font);
  const words = line
    .split(' ')
    .flatMap(word =>
      measureWidth(word) > maxWidth
        ? fillLines(
            word.match(CHARACTER_PATTERN) ?? [],
            '',
            maxWidth,
            measureWidth,
          )
        : word,
    );
  return fillLines(words, ' ', maxWidth, measureWidth);
}
