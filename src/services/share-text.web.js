import { copyText } from './clipboard';

// Few desktop browsers have a share sheet, and all have a clipboard.
export const textSharing = {
  title: 'Copy as text',
  icon: 'copy-outline',
  send: async (text) => ((await copyText(text)) ? 'Copied' : 'The browser did not allow copying.'),
};
