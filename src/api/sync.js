import Problem from '../../rules/problem.js';

// A Wi-Fi login page answers every address with 200, and must never pass for an acknowledgement.
const expecting = (isValid) => (reply) => {
  if (!isValid(reply)) throw new Problem('unreachable');
  return reply;
};

/** Pushes changes, each given as JSON text. The reply has a result for each, in order. */
export const pushChanges = ({ api, orgId, deviceId }, since, changes) =>
  api
    .request({
      method: 'POST',
      url: '/sync/push',
      params: { orgId, deviceId, since },
      headers: { 'Content-Type': 'application/json' },
      data: `{"changes":[${changes}]}`,
      // By default axios parses a text body to see that it is JSON.
      transformRequest: [],
    })
    .then(expecting((reply) => reply?.results?.length === changes.length));

// The server puts each table on a line of its own, between the page's head and its closing braces.
const readPage = (text) => {
  try {
    const [head, ...lines] = text.split('\n');
    const tables = lines.slice(0, -1).filter(Boolean);
    const named = (line) => [line.split('"', 2)[1], line.slice(line.indexOf('['))];
    return { ...JSON.parse(head + lines.at(-1)), tables: Object.fromEntries(tables.map(named)) };
  } catch {
    return null;
  }
};

/** The page of changes after a cursor. Each of its `tables` is the JSON text of a list of rows. */
export const pullPage = ({ api, orgId, deviceId }, since, maxBytes) =>
  api
    .request({
      url: '/sync/pull',
      params: { orgId, deviceId, since, maxBytes },
      responseType: 'text',
    })
    .then(readPage)
    .then(expecting((page) => typeof page?.cursor === 'string'));

/** Which of these photos' bytes the server lacks. */
export const listMissingPhotos = async ({ api, orgId }, hashes) => {
  const { missing } = await api
    .request({ method: 'POST', url: '/photos/missing', params: { orgId }, data: { hashes } })
    .then(expecting((reply) => Array.isArray(reply?.missing)));
  return missing;
};

/** Sends a photo's bytes from this device's files. */
export const uploadPhoto = ({ api, orgId, photoFiles }, { hash, mime }) =>
  api.authorised((headers) =>
    photoFiles.upload(hash, mime, {
      url: `${api.baseUrl}/photos?orgId=${orgId}&hash=${hash}`,
      headers,
    }),
  );
