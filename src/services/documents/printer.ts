import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { newOutboxFolder, shareable } from './outboxFolder';
import { PAGE_MARGINS, PAPERS } from './paper';
import type { Printer } from './types';

/** Blank pages take a few kilobytes. Any text brings its font, which alone is larger than this. */
const BLANK_BELOW_BYTES = 6000;

export const printer: Printer = {
  async print({ html, paper, fileName }) {
    // iOS takes its margins from here and Android from the HTML, where it would also scale the
    // text by the phone's own font size.
    const { uri } = await printToFileAsync({
      html,
      ...PAPERS[paper],
      margins: PAGE_MARGINS,
      textZoom: 100,
    });
    const printed = new File(uri);
    if (!printed.exists) return null;
    if (printed.size < BLANK_BELOW_BYTES) {
      printed.delete();
      return null;
    }
    const file = new File(newOutboxFolder(), fileName);
    await printed.move(file);
    return shareable(file, 'application/pdf');
  },
};
