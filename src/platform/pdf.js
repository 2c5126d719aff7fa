import { moveFile } from '@dr.pogodin/react-native-fs';
import { generatePDF } from 'react-native-html-to-pdf';
import { sharePath } from './documents.js';
import { drop } from './files.js';

/** Makes an A4 PDF from a page's `body` and `css`, and hands it to the share sheet. */
const sharePdf = async ({ name, body, css }) => {
  const { filePath } = await generatePDF({
    html: `<!doctype html><meta charset="utf-8"><style>${css}</style>${body}`,
    fileName: name,
    width: 595,
    height: 842,
    // iOS only: Android takes its margins from the style sheet.
    padding: 40,
    bgColor: '#FFFFFF',
    shouldPrintBackgrounds: true,
  });
  // Android puts random digits after the name.
  const path = `${filePath.slice(0, filePath.lastIndexOf('/'))}/${name}.pdf`;
  if (path !== filePath) {
    await drop(path);
    await moveFile(filePath, path);
  }
  await sharePath(path, 'application/pdf');
};

export default sharePdf;
