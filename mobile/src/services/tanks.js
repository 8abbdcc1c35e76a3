import { collection, pages, read, write } from './requests';

export const tanks = {
  ...collection('tank', '/tanks'),
  terminals: () => read('tank', null, '/terminals'),
  summary: (id, month) => read('tank', id, `/tanks/${id}/summary`, { month }),
  levels: (id) => read('tank', id, `/tanks/${id}/levels`),
  movements: (id) => pages('tank', id, `/tanks/${id}/movements`),
  movement: (id) => read('tank', id, `/movements/${id}`),
  move: (id, body) => write('tank', id, 'POST', `/tanks/${id}/movements`, body),
  correct: ({ id, tankId }, body) => write('tank', tankId, 'POST', `/movements/${id}/correction`, body),
};
