import axios, { AxiosError } from 'axios';

/** Lets the app's axios client talk to the fake in place of a network. */
export const adapterFor = (fake) => (config) =>
  new Promise((resolve, reject) => {
    const fail = (code, response) => reject(new AxiosError(code, code, config, null, response));
    const timer = setTimeout(() => fail(AxiosError.ECONNABORTED), config.timeout);
    const headers = Object.fromEntries(
      Object.entries(config.headers.toJSON()).map(([name, value]) => [name.toLowerCase(), value]),
    );
    const body =
      headers['content-type']?.includes('json') && config.data ? JSON.parse(config.data) : config.data;

    fake
      .transport(config.method.toUpperCase(), axios.getUri({ url: config.url, params: config.params }), {
        body,
        headers,
      })
      .then(({ status, body: data }) => {
        const response = { status, data, headers: {}, config };
        return config.validateStatus(status) ? resolve(response) : fail(AxiosError.ERR_BAD_REQUEST, response);
      })
      .catch((error) =>
        error.message === 'Network request failed' ? fail(AxiosError.ERR_NETWORK) : reject(error),
      )
      .finally(() => clearTimeout(timer));
  });
