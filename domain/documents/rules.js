export const DOCUMENT_FILE_TYPES = ['application/pdf', 'image/jpeg', 'image/png', 'image/webp'];
export const NO_FILE = { fileName: null, fileType: null, fileSize: null, uploadedAt: null };

// History is for good, so it keeps no file name: that of a wrong file could tell of another customer.
export const DOCUMENT_HISTORY_FIELDS = ['title', 'required', 'dueAt'];

export const attachingTo = (document) => (document.fileName ? 'fileReplaced' : 'fileAttached');

export const isMissing = (document) => document.required && !document.fileName;

export const documentLabel = (document) => document.title ?? { term: `documentType.${document.type}` };

export const mayOpen = (user, document) =>
  document.type !== 'invoice_copy' || user.role !== 'customer_viewer';

export const withFileUrl = (document) => ({
  ...document,
  fileUrl: document.fileName ? `/api/documents/${document.id}/file` : null,
});
