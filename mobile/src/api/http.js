import axios from 'axios';

const TIMEOUT_MS = 15_000;
const UNREACHABLE = [502, 503, 504];

/** A failed request. Its `code` is the server's, or `offline`, `slow` or `failed` where no refusal came. */
export class ApiError extends Error {
  constructor({ status = null, code, message = '', details = [] }) {
    super(message);
    Object.assign(this, { status, code, details });
  }
}

function toApiError({ response, code }) {
  if (!response)
    return new ApiError({ code: ['ECONNABORTED', 'ETIMEDOUT'].includes(code) ? 'slow' : 'offline' });
  const { status, data } = response;
  if (UNREACHABLE.includes(status)) return new ApiError({ status, code: 'offline' });
  return new ApiError(data?.details ? { ...data, status } : { status, code: 'failed' });
}

/** The one place where the app makes a request. Each outcome also says whether the server can be reached. */
export function createHttp({ apiUrl, adapter }, connection) {
  const client = axios.create({
    baseURL: `${apiUrl}/api`,
    timeout: TIMEOUT_MS,
    withCredentials: true,
    adapter,
  });

  return async (config) => {
    try {
      const { data } = await client.request(config);
      connection.report(true);
      return data;
    } catch (cause) {
      if (!axios.isAxiosError(cause)) throw cause;
      const error = toApiError(cause);
      if (error.code !== 'slow') connection.report(error.code !== 'offline');
      throw error;
    }
  };
}
