// Services describe requests, and hooks send them. `kind` and `id` name the record that a request is about.

export const UPLOAD_TIMEOUT_MS = 600_000;

function withQuery(path, filters = {}) {
  const given = Object.entries(filters).filter(([, value]) => ![undefined, null, ''].includes(value));
  const query = given
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .sort()
    .join('&');
  return query ? `${path}?${query}` : path;
}

export const read = (kind, id, path, filters) => ({ kind, id, url: withQuery(path, filters) });
export const pages = (...parts) => ({ ...read(...parts), isPaged: true });
export const write = (kind, id, method, url, data) => ({ kind, id, method, url, data });

/** The requests that every kind of record has. A save's answer is the record, which `answers` says where to keep. */
export function collection(kind, path, reading) {
  // An id can come from a link that anyone wrote.
  const at = (id) => `${path}/${encodeURIComponent(id)}`;
  const one = (id) => id && { ...read(kind, id, at(id)), ...reading };
  return {
    one,
    list: (filters) => pages(kind, null, path, filters),
    history: (id) => pages(kind, id, `${path}/${id}/history`),
    save: (id, body) => ({
      ...(id ? write(kind, id, 'PATCH', at(id), body) : write(kind, null, 'POST', path, body)),
      answers: one,
    }),
    remove: (id) => write(kind, id, 'DELETE', at(id)),
  };
}
