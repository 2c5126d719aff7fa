/** One member's tile packs in the browser's private files. */
const openPackStore = (memberId) => {
  const folder = async () =>
    (await navigator.storage.getDirectory()).getDirectoryHandle(`tiles-${memberId}`, {
      create: true,
    });
  return {
    upload: (file, send) => send(file),
    download: async (id, { url, headers, onBytes }) => {
      const { status, body } = await fetch(url, { headers });
      if (status !== 200) return status;
      let bytes = 0;
      const counter = new TransformStream({
        transform: (chunk, stream) => {
          bytes += chunk.length;
          onBytes(bytes);
          stream.enqueue(chunk);
        },
      });
      const file = await (await folder()).getFileHandle(id, { create: true });
      await body.pipeThrough(counter).pipeTo(await file.createWritable());
      return status;
    },
    read: async (id, offset, length) => {
      const file = await (await (await folder()).getFileHandle(id)).getFile();
      return file.slice(offset, offset + length).arrayBuffer();
    },
    remove: async (id) => {
      const files = await folder();
      await files.getFileHandle(id, { create: true });
      await files.removeEntry(id);
    },
    forPage: (bytes) => new Blob([bytes]),
  };
};

export default openPackStore;
