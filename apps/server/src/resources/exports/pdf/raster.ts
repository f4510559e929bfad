import { PDFiumLibrary } from '@hyzyla/pdfium';
import { loadSharp } from '../../../platform/images/sharp';

let library: Promise<PDFiumLibrary> | undefined;

/** A JPEG of each page of a PDF of our own. `scale` is in pixels per point. */
export async function imagesOf(
  pdf: Uint8Array,
  { scale, quality }: { scale: number; quality: number },
): Promise<Buffer[]> {
  const sharp = await loadSharp();
  const document = await (await (library ??= PDFiumLibrary.init())).loadDocument(pdf);
  try {
    const images: Buffer[] = [];
    for (const page of document.pages()) {
      const { data, width, height } = await page.render({ scale, render: 'bitmap' });
      const raw = { width, height, channels: 4 } as const;
      images.push(await sharp(data, { raw }).removeAlpha().jpeg({ quality }).toBuffer());
    }
    return images;
  } finally {
    document.destroy();
  }
}
