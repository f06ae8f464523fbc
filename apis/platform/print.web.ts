import { safeFileName } from './fileName';

const FRAME_ID = 'print-frame';

/** Opens the print dialog, which can save a PDF. expo-print would print the app's own page instead. */
export async function sharePdf(name: string, html: string): Promise<void> {
  // A frame stays until the next print, since some browsers return from print() while still reading it.
  document.getElementById(FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  frame.id = FRAME_ID;
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });

  // The dialog suggests the page's title as the file name.
  const { title } = document;
  document.title = safeFileName(name);
  frame.contentWindow?.print();
  document.title = title;
}
