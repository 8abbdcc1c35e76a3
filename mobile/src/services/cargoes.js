import { collection, pages, UPLOAD_TIMEOUT_MS, write } from './requests';

export const cargoes = {
  ...collection('cargo', '/cargoes'),
  tanks: (id) => pages('tank', null, `/cargoes/${id}/tanks`),
  replaceVessel: (vesselId, body) => write('cargo', null, 'POST', `/vessels/${vesselId}/replacement`, body),
};

export const documents = {
  save: ({ id, cargoId }, body) =>
    id
      ? write('cargo', cargoId, 'PATCH', `/documents/${id}`, body)
      : write('cargo', cargoId, 'POST', `/cargoes/${cargoId}/documents`, body),
  remove: ({ id, cargoId }) => write('cargo', cargoId, 'DELETE', `/documents/${id}`),
  removeFile: ({ id, cargoId }) => write('cargo', cargoId, 'DELETE', `/documents/${id}/file`),
  download: ({ id }) => ({
    url: `/documents/${id}/file`,
    responseType: 'arraybuffer',
    timeout: UPLOAD_TIMEOUT_MS,
  }),

  upload({ id, cargoId }, file, onUploadProgress) {
    const form = new FormData();
    form.append('file', file.part);
    const headers = { 'Content-Type': 'multipart/form-data' };
    return {
      ...write('cargo', cargoId, 'PUT', `/documents/${id}/file`, form),
      headers,
      timeout: UPLOAD_TIMEOUT_MS,
      onUploadProgress,
    };
  },
};
