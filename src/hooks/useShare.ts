import { shareFile } from '@/apis/platform/files';
import { sharePdf } from '@/apis/platform/print';
import { shareText } from '@/apis/platform/share';
import { i18n, problemText } from '@/lib/i18n';
import { toast } from '@/src/store/toast';
import type { OutgoingFile } from '@/src/types/platform';
import { logError } from './errorLog';
import { useOneAtATime } from './useOneAtATime';

/** The thing itself, or a function that makes it, and may read the repository to do so. */
type Made<Thing> = Thing | (() => Thing | Promise<Thing>);

const made = async <Thing extends string | object>(thing: Made<Thing>) =>
  typeof thing === 'function' ? thing() : thing;

function failed(cause: unknown) {
  logError('share', cause);
  toast(problemText(cause, 'common.shareFailed'));
  return false;
}

/**
 * Opens the share sheet, or says in a toast why it could not. A second tap while one is `busy` is ignored. Each call
 * gives true once the sheet has been shown, which does not tell whether anything was sent.
 */
export function useShare() {
  const [busy, alone] = useOneAtATime();
  const share = async (send: () => Promise<void>) =>
    (await alone(() => send().then(() => true, failed))) ?? false;

  return {
    busy,
    /** The name has no extension. */
    pdf: (document: Made<{ name: string; html: string }>) =>
      share(() => made(document).then(({ name, html }) => sharePdf(name, html))),
    file: (file: OutgoingFile) => share(() => shareFile(file)),
    text: (text: Made<string>) =>
      share(async () => {
        if ((await shareText(await made(text))) === 'copied') toast(i18n.t('common.copied'));
      }),
  };
}
