import { parse } from 'node:path';
import { unescape } from 'node:querystring';
import { DOCUMENT_FILE_TYPES, mayOpen } from '@outturn/domain/documents/rules';
import { found, refusal } from '@outturn/domain/refusal';
import contentDisposition from 'content-disposition';
import { fileTypeFromBuffer } from 'file-type';
import sql from 'sql-template-tag';
import { documents } from './queries.js';

/** Writes a photo again, upright and without its metadata, which may say where it was taken. */
async function withoutMetadata(photo, format) {
  const { default: sharp } = await import('sharp');
  return sharp(photo, { limitInputPixels: 120_000_000, failOn: 'error' })
    .autoOrient()
    .toFormat(format, format === 'png' ? {} : { quality: 92 })
    .toBuffer()
    .catch(() => Promise.reject(refusal(422, 'damagedPhoto', 'file')));
}

async function readUpload(request) {
  try {
    const part = await request.file();
    return part?.fieldname === 'file' && { name: part.filename ?? '', bytes: await part.toBuffer() };
  } catch (error) {
    if (error.statusCode === 413) throw error;
    return null;
  }
}

/** The uploaded file, judged by its content and named to match. */
export async function receiveFile(request) {
  const upload = await readUpload(request);
  if (!upload) throw refusal(422, 'required', 'file');
  const { mime, ext } = (await fileTypeFromBuffer(upload.bytes)) ?? {};
  if (!DOCUMENT_FILE_TYPES.includes(mime)) throw refusal(422, 'notDocument', 'file');

  // React Native percent-encodes the name.
  const stem = parse(unescape(upload.name)).name.replace(/\p{C}/gu, '').slice(0, 100).toWellFormed();
  return {
    fileName: `${stem || 'document'}.${ext}`,
    fileType: mime,
    content: ext === 'pdf' ? upload.bytes : await withoutMetadata(upload.bytes, ext),
  };
}

export async function sendFile(call) {
  const [document, file] = await Promise.all([
    documents.get(call),
    call.db.row(sql`select content from document_files where id = ${call.params.id}`),
  ]);
  if (!mayOpen(call.user, document)) throw refusal(403, 'forbidden');
  const { content } = found(file);
  call.reply.type(document.fileType).header('content-disposition', contentDisposition(document.fileName));
  return content;
}
