// The entry of the bundle that checkReaders.js runs.
import '../src/platform/textDecoder.js';
import { readShapeFile } from '../rules/shapeFiles/read.js';

globalThis.readAsJson = async (bytes) =>
  JSON.stringify(await readShapeFile(Uint8Array.from(bytes)));
