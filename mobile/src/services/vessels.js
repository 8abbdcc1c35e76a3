import { collection, pages, read, UPLOAD_TIMEOUT_MS, write } from './requests';

export const vessels = {
  ...collection('vessel', '/vessels', { hasPosition: true }),
  fleet: () => read('fleet', null, '/fleet'),
  track: (id) => id && { ...read('vessel', id, `/vessels/${id}/track`), hasPosition: true },
  milestones: (id) => pages('vessel', id, `/vessels/${id}/milestones`),
  addPosition: (id, body) => write('vessel', id, 'POST', `/vessels/${id}/positions`, body),
  addMilestone: (id, body) => write('vessel', id, 'POST', `/vessels/${id}/milestones`, body),
  removeMilestone: ({ id, vesselId }) => write('vessel', vesselId, 'DELETE', `/milestones/${id}`),
  importPositions: ({ name, part }, dateOrder, onUploadProgress) => ({
    ...write('vessel', null, 'POST', '/positions', part),
    // A phone sends a file by its `uri`, which axios would turn into JSON.
    transformRequest: (file) => file,
    params: { dateOrder },
    headers: { 'Content-Type': /\.json$/i.test(name) ? 'application/json' : 'text/csv' },
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress,
  }),
};
