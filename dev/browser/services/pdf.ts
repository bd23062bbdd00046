import type { Pdf } from '../../../src/services/pdf';
import { writeBlob } from './files';

const PDF_PATH = '/cache/printed.pdf';

/** A page cannot print to a file, so the preview's server does it with Chromium. */
export function createBrowserPdf(): Pdf {
  return {
    async createPdf(html) {
      const response = await fetch('/print-pdf', {
        method: 'POST',
        body: html,
      });
      if (!response.ok) {
        throw new Error(`POST /print-pdf returned ${response.status}`);
      }
      await writeBlob(PDF_PATH, await response.blob());
      return PDF_PATH;
    },
  };
}
