import { printAsync, printToFileAsync } from 'expo-print';
import { shareMadeFile } from './files';

// In points. iOS takes its margins from here, and Android from the page's own style.
const margins = { top: 42, right: 42, bottom: 42, left: 42 };

/** Opens the system's print dialog on an HTML document. */
export async function printPage(html) {
  try {
    await printAsync({ html, margins });
  } catch (error) {
    // iOS rejects when the user closes the dialog without printing.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}

/** Hands an HTML document to the share sheet as a PDF whose name ends with `name`. */
export async function sharePdf(html, name) {
  const { uri } = await printToFileAsync({ html, margins });
  await shareMadeFile(name, uri, 'application/pdf');
}
