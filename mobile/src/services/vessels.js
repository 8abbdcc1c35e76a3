import { collection, pages, read, UPLOAD_TIMEOUT_MS, write } from './requests';

export const vessels = {
  ...collection('vessel', '/vessels', { hasPosition: true }),
  fleet: () => read('fleet', null, '/fleet'),
  track: (id) => id && { ...read('vessel', id, `/vessels/${id}/track`), hasPosition: true },
  milestones: (id) => pages('vessel', id, `/vessels/${id}/milestones`),
  addPosition: (id, body) => write('vessel', id, 'POST', `/vessels/${id}/positions`, body),
  addMilestone: (id, body) => write('vessel', id, 'POST', `/vessels/${id}/milestones`, body),
  importPositions: (name, content, dateOrder, onUploadProgress) => ({
    ...write('vessel', null, 'POST', '/positions', content),
    params: { dateOrder },
    headers: { 'Content-Type': /\.json$/i.test(name) ? 'application/json' : 'text/csv' },
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress,
  }),
};
