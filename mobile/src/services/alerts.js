import { pages, read, write } from './requests';

export const alerts = {
  list: (filters) => pages('alert', null, '/alerts', filters),
  unread: () => read('alert', null, '/alerts/unread'),
  markRead: (body) => write('alert', null, 'POST', '/alerts/read', body),
  postNotice: (body) => write('alert', null, 'POST', '/alerts', body),
};
