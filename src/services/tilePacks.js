import { PMTiles } from 'pmtiles';
import Problem from '../../rules/problem.js';
import { PACK_LIMITS } from '../../rules/tables/imagery.js';
import { markKept } from '../models/tilePacks.js';

const REFUSALS = { 401: 'signed_out', 403: 'not_a_member', 404: 'not_found' };
// A reader holds its pack's directories, so that a tile costs one read of the file.
const readers = new Map();

/** Sends a picked PMTiles or MBTiles file to the organisation's server, until `signal` aborts. */
export const uploadPack = async ({ api, orgId, packStore }, { file, signal, onProgress }) => {
  if (file.size > PACK_LIMITS.bytes) throw new Problem('pack_too_large');
  return packStore.upload(file.source, (body) =>
    api.request({
      ...body,
      method: 'POST',
      url: '/tile-packs',
      params: { orgId, name: file.name.replace(/\.\w+$/, '').slice(0, 200) || 'Imagery' },
      headers: { 'Content-Type': 'application/octet-stream' },
      transformRequest: (data) => data,
      timeout: 0,
      signal,
      onUploadProgress: ({ progress }) => onProgress(progress),
    }),
  );
};

/** Copies a pack to this device, until `signal` aborts. One that does not come whole leaves nothing. */
export const downloadPack = async ({ api, db, orgId, packStore }, { pack, signal, onProgress }) => {
  const url = `${api.baseUrl}/tile-packs/${pack.id}?orgId=${orgId}`;
  const onBytes = (bytes) => onProgress(bytes / pack.bytes);
  const fetchPack = async (headers) => {
    const request = { url, headers, signal, onBytes };
    const { status, bytes } = await packStore.download(pack.id, request).catch((error) => {
      if (signal.aborted) throw new Problem('cancelled');
      throw new Problem(/quota|space/i.test(error.message) ? 'device_full' : 'unreachable');
    });
    if (status !== 200) throw new Problem(REFUSALS[status] ?? 'server_fault');
    // A captive portal answers 200 to anything.
    if (bytes !== pack.bytes) throw new Problem('unreachable');
  };
  try {
    await api.authorised(fetchPack);
    await db.transaction((tx) => markKept(tx, pack.id, true));
  } catch (error) {
    await packStore.remove(pack.id);
    throw error;
  }
};

/** Frees a pack's space on this device. */
export const removePack = async ({ db, packStore }, id) => {
  await db.transaction((tx) => markKept(tx, id, false));
  readers.delete(id);
  await packStore.remove(id);
};

/** Deletes a pack from the server for good, and from this device. */
export const deletePack = async (workspace, id) => {
  const { api, orgId } = workspace;
  await api.request({ method: 'DELETE', url: `/tile-packs/${id}`, params: { orgId } });
  await removePack(workspace, id);
};

/** One tile of a kept pack, for the map page; null where the pack has none. */
export const readTile = async ({ packStore }, { id, z, x, y }) => {
  if (readers.get(id)?.source.packStore !== packStore) {
    const getBytes = async (offset, length) => ({ data: await packStore.read(id, offset, length) });
    readers.set(id, new PMTiles({ packStore, getKey: () => id, getBytes }));
  }
  const tile = await readers.get(id).getZxy(z, x, y);
  return tile ? packStore.forPage(new Uint8Array(tile.data)) : null;
};
