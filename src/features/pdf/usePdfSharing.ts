import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TitledScore } from '../../music/sheet';
import { readFontData } from '../../notation/fonts';
import type { PrintOptions } from '../../notation/print/printBlocks';
import {
  renderPrintHtml,
  type PageSize,
} from '../../notation/print/printDocument';
import { loadSkiaRenderer } from '../../notation/view/useSkiaRenderer';
import { useServices } from '../../services/ServicesContext';

interface PdfRequest extends Omit<PrintOptions, 't' | 'measureText'> {
  score: TitledScore;
  pageSize: PageSize;
}

interface PdfSharing {
  status: 'idle' | 'working' | 'failed';
  sharePdf: (request: PdfRequest) => Promise<void>;
}

/** Prints a score and opens the share sheet. `onShared` is called when that closes. */
export function usePdfSharing(onShared: () => void): PdfSharing {
  const { t } = useTranslation();
  const { fonts, pdf, sharing } = useServices();
  const [status, setStatus] = useState<PdfSharing['status']>('idle');

  async function sharePdf({
    score,
    pageSize,
    ...options
  }: PdfRequest): Promise<void> {
    setStatus('working');
    try {
      const fontData = await readFontData(fonts.readBase64);
      const { measureText } = await loadSkiaRenderer(fonts);
      const html = renderPrintHtml(
        score,
        { ...options, measureText, t },
        pageSize,
        fontData,
      );
      await sharing.shareFile(await pdf.createPdf(html, pageSize), {
        title: score.title,
        extension: 'pdf',
        mimeType: 'application/pdf',
      });
      setStatus('idle');
      onShared();
    } catch {
      setStatus('failed');
    }
  }

  return { status, sharePdf };
}
