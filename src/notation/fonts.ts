export const FONT_NAMES = ['serif', 'sans', 'music'] as const;
export type FontName = (typeof FONT_NAMES)[number];

/** File names in assets/fonts. */
export const FONT_FILES: Record<FontName, string> = {
  serif: 'NotoSerif-Bold.ttf',
  sans: 'NotoSans-Medium.ttf',
  music: 'Bravura.otf',
};

/** The contents of each font file, in base64. */
export type FontData = Record<FontName, string>;

export async function readFontData(
  readBase64: (fileName: string) => Promise<string>,
): Promise<FontData> {
  const [serif, sans, music] = await Promise.all(
    FONT_NAMES.map(name => readBase64(FONT_FILES[name])),
  );
  return { serif, sans, music };
}

export interface TextFont {
  name: FontName;
  size: number;
}

/** Returns the advance width of one line of text. */
export type MeasureText = (text: string, font: TextFont) => number;

const MAX_CACHED_WIDTHS = 5000;

/** `measureEms` returns a width at font size 1; each text is measured once. */
export function createTextMeasurer(
  measureEms: (text: string, fontName: FontName) => number,
): MeasureText {
  const caches: Record<FontName, Map<string, number>> = {
    serif: new Map(),
    sans: new Map(),
    music: new Map(),
  };
  return (text, { name, size }) => {
    const cache = caches[name];
    let ems = cache.get(text);
    if (ems === undefined) {
      if (cache.size >= MAX_CACHED_WIDTHS) {
        cache.clear();
      }
      ems = measureEms(text, name);
      cache.set(text, ems);
    }
    return ems * size;
  };
}
