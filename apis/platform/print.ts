import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { cacheSlot } from './cache';
import { showShareSheet } from './shareSheet';

/** In points. */
const A4 = { width: 595, height: 842 };
/** The documents' 12 mm. Android reads it from their `@page` rule; iOS has to be told. */
const MARGIN = 34;

export async function sharePdf(name: string, html: string): Promise<void> {
  const { uri } = await printToFileAsync({
    html,
    ...A4,
    margins: { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN },
    // Otherwise Android follows the phone's font size, and the rows outgrow their pages.
    textZoom: 100,
  });
  const named = cacheSlot(`${name}.pdf`);
  await new File(uri).move(named);
  await showShareSheet(named, 'application/pdf');
}
