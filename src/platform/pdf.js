import { generatePDF } from 'react-native-html-to-pdf';
import { sharePath } from './documents.js';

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
  });
  await sharePath(filePath, 'application/pdf');
};

export default sharePdf;
