/** Lets the user choose a file. `source` is the browser's File. */
export const pickFile = () =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const [source] = input.files;
      const readBytes = async () => new Uint8Array(await source.arrayBuffer());
      resolve({ name: source.name, size: source.size, source, readBytes });
    };
    input.click();
  });

/** Starts a text file: `write(text)` adds to it, and `share()` downloads it. */
export const startFile = async (name, type) => {
  // Blobs lie outside the page's memory, and the browser moves large ones to disk.
  const parts = [];
  const share = async () => {
    const href = URL.createObjectURL(new Blob(parts, { type }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), 60_000);
  };
  return { write: async (text) => parts.push(new Blob([text])), share };
};
