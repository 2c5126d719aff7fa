let frame;

/** Opens the browser's print window on a page, where it is saved as a PDF with the system's fonts. */
const sharePdf = async ({ name, body, css }) => {
  frame?.remove();
  frame = Object.assign(document.createElement('iframe'), {
    name: 'print',
    hidden: true,
    srcdoc: '<!doctype html>',
  });
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  const { contentWindow: view, contentDocument: page } = frame;
  // The content security policy forbids a style element, but not a constructed sheet.
  const sheet = new view.CSSStyleSheet();
  sheet.replaceSync(css);
  page.adoptedStyleSheets = [sheet];
  page.title = name;
  page.body.innerHTML = body;
  view.print();
};

export default sharePdf;
