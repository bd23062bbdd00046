import { Mutex } from 'async-mutex';
import { generatePDF } from 'react-native-html-to-pdf';
import type { Pdf } from '../pdf';

/** The library has one web view, so conversions must not overlap. */
const conversionMutex = new Mutex();

export function createNativePdf(): Pdf {
  return {
    async createPdf(html, { width, height }) {
      // On iOS the defaults are a beige page and 10 points of padding.
      const { filePath } = await conversionMutex.runExclusive(() =>
        generatePDF({ html, width, height, padding: 0, bgColor: '#FFFFFF' }),
      );
      return filePath;
    },
  };
}
