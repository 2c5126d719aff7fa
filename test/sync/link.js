import axios from 'axios';

const failure = (code, response) => Object.assign(new Error(code), { code, response });

/** The error of a request that got no answer. */
export const noAnswer = () => failure('ERR_NETWORK');

/** The error of a request that ran out of time. */
export const timedOut = () => failure('ECONNABORTED');

/** The error of a request that the server refused as a whole. */
export const refusal = (status, data) => failure('ERR_BAD_RESPONSE', { status, data });

/**
 * An axios adapter that hands requests to the server in this process. `meddle(deliver, config)`
 * stands in for the network: it may call `deliver` once, twice or never.
 */
export const linkTo =
  (app, meddle = (deliver) => deliver()) =>
  (config) =>
    meddle(async () => {
      const { statusCode: status, body: data } = await app.inject({
        method: config.method,
        url: axios.getUri({ url: config.url, params: config.params }),
        headers: config.headers.toJSON(),
        payload: config.data,
      });
      if (status >= 400) throw refusal(status, data);
      return { status, data, headers: {}, config };
    }, config);
