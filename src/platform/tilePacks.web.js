/** One member's tile packs in the browser's private files. */
const openPackStore = (memberId) => {
  const folder = async () =>
    (await navigator.storage.getDirectory()).getDirectoryHandle(`tiles-${memberId}`, {
      create: true,
    });
  return {
    upload: (file, send) => send({ data: file }),
    download: async (id, { url, headers, signal, onBytes }) => {
      const { status, body } = await fetch(url, { headers, signal });
      if (status !== 200) return { status };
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
      return { status, bytes };
    },
    read: async (id, offset, length) => {
      const file = await (await (await folder()).getFileHandle(id)).getFile();
      return file.slice(offset, offset + length).arrayBuffer();
    },
    list: async () => {
      const names = [];
      for await (const name of (await folder()).keys()) names.push(name);
      return names;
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
