import { Buffer } from 'buffer';
import type { Fonts } from '../../../src/services/fonts';

export function createBrowserFonts(): Fonts {
  return {
    async readBase64(fileName) {
      const response = await fetch(`/fonts/${fileName}`);
      return Buffer.from(await response.arrayBuffer()).toString('base64');
    },
  };
}
