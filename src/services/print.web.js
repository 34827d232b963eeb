let frame;

/** Opens the browser's print dialog on an HTML document. expo-print would print the app's screen. */
export async function printPage(html) {
  // Some browsers return from print() while the dialog is open, so a frame stays until it is done.
  frame?.remove();
  const own = Object.assign(document.createElement('iframe'), { srcdoc: html, tabIndex: -1 });
  frame = own;
  own.setAttribute('aria-hidden', 'true');
  own.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  await new Promise((resolve) => {
    own.addEventListener('load', resolve);
    document.body.append(own);
  });
  own.contentWindow.addEventListener('afterprint', () => setTimeout(() => own.remove()));
  own.contentWindow.print();
}

// A browser makes its PDFs in the print dialog.
export const sharePdf = null;
