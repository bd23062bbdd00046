import { create, type Font } from 'fontkit';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  createTextMeasurer,
  FONT_FILES,
  type FontData,
  type FontName,
} from '../fonts';

function readFontFile(name: FontName): Buffer {
  return readFileSync(
    join(__dirname, '../../../assets/fonts', FONT_FILES[name]),
  );
}

const fonts = new Map<FontName, Font>();

export function getFont(name: FontName): Font {
  const font = fonts.get(name) ?? create(readFontFile(name));
  if (!('layout' in font)) {
    throw new TypeError(`${FONT_FILES[name]} is a font collection`);
  }
  fonts.set(name, font);
  return font;
}

/** Measures text from the shipped font files, where Skia is not available. */
export const measureTextInNode = createTextMeasurer((text, name) => {
  const font = getFont(name);
  return font.layout(text).advanceWidth / font.unitsPerEm;
});

export function readFontDataInNode(): FontData {
  return {
    serif: readFontFile('serif').toString('base64'),
    sans: readFontFile('sans').toString('base64'),
    music: readFontFile('music').toString('base64'),
  };
}
