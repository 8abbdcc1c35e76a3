import { PDFDocument } from 'pdf-lib';

export async function pdfOf(title, lines = []) {
  const pdf = await PDFDocument.create();
  const page = pdf.addPage();
  page.drawText(title, { x: 56, y: 760, size: 22 });
  page.drawText(lines.join('\n'), { x: 56, y: 720, size: 12, lineHeight: 20 });
  return Buffer.from(await pdf.save());
}

export function uploadOf(bytes, name) {
  const form = new FormData();
  form.append('file', new Blob([bytes]), name);
  return form;
}
