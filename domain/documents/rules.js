export const DOCUMENT_FILE_TYPES = ['application/pdf', 'image/jpeg', 'image/png', 'image/webp'];
export const DOCUMENT_HISTORY_FIELDS = ['title', 'required', 'dueAt', 'fileName'];

export const isMissing = (document) => document.required && !document.fileName;

export const documentLabel = (document) => document.title ?? { term: `documentType.${document.type}` };

export const mayOpen = (user, document) =>
  document.type !== 'invoice_copy' || user.role !== 'customer_viewer';

export const withFileUrl = (document) => ({
  ...document,
  fileUrl: document.fileName ? `/api/documents/${document.id}/file` : null,
});
