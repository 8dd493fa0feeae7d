import { deflateSync } from 'node:zlib';

export type PdfPage = {
  /** Printed from the top, an inch in from the corner. */
  lines?: string[];
  /** Drawing operators. `/Picture Do` draws `picture`. */
  drawing?: string;
  /** In points. US Letter unless given. */
  size?: [number, number];
  rotation?: number;
};

export type PdfOptions = {
  /** Gives it a password that no one knows. */
  isLocked?: boolean;
  /** Eight-bit red, green and blue, already deflated. */
  picture?: { width: number; height: number; deflated: Buffer };
};

const LOCK = `/Encrypt << /Filter /Standard /V 1 /R 2 /P -4 /O <${'ab'.repeat(32)}> /U <${'cd'.repeat(32)}> >> /ID [<01> <01>]`;

function stream(entries: string, deflated: Buffer): string {
  return `<< ${entries} /Filter /FlateDecode /Length ${deflated.length} >>\nstream\n${deflated.toString('latin1')}\nendstream`;
}

export function pdfFile(pages: PdfPage[], { isLocked, picture }: PdfOptions = {}): Buffer {
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Count ${pages.length} /Kids [${pages.map((_, index) => `${5 + 2 * index} 0 R`).join(' ')}] >>`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Courier >>',
    picture
      ? stream(
          `/Subtype /Image /Width ${picture.width} /Height ${picture.height} /ColorSpace /DeviceRGB /BitsPerComponent 8`,
          picture.deflated,
        )
      : 'null',
    ...pages.flatMap(({ lines = [], drawing = '', size: [width, height] = [612, 792], rotation = 0 }, index) => {
      const text = lines.map((line) => `(${line.replace(/[()\\]/g, '\\$&')}) '`).join('\n');
      return [
        `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 ${width} ${height}] /Rotate ${rotation} /Contents ${6 + 2 * index} 0 R
          /Resources << /Font << /Till 3 0 R >> /XObject << /Picture 4 0 R >>
          /ExtGState << /Translucent << /ca 0.5 /BM /Multiply >> >> >> >>`,
        stream('', deflateSync(`BT /Till 10 Tf 14 TL 72 ${height - 72} Td ${text} ET ${drawing}`)),
      ];
    }),
  ];
  let file = '%PDF-1.4\n';
  let table = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    table += `${String(file.length).padStart(10, '0')} 00000 n \n`;
    file += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R ${isLocked ? LOCK : ''} >>`;
  return Buffer.from(`${file}${table}${trailer}\nstartxref\n${file.length}\n%%EOF\n`, 'latin1');
}

/** A few kilobytes that would take minutes to draw. */
export function endlessPdf(): Buffer {
  return pdfFile([{ drawing: `/Translucent gs ${'0 0 m 612 40 l 580 792 l 30 760 l f\n'.repeat(60_000)}` }]);
}
