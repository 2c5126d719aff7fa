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
  page.documentElement.lang = document.documentElement.lang;
  page.body.innerHTML = body;
  // The file is named after a title: the frame's in some browsers, and the tab's in others.
  const { title } = document;
  page.title = name;
  document.title = name;
  view.print();
  document.title = title;
};

export default sharePdf;
