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

/** Downloads text as a file. */
export const shareText = async ({ name, mime, text }) => {
  const href = URL.createObjectURL(new Blob([text], { type: mime }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
};
