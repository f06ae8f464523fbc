import { wholeLetters } from '@/src/rules/text';

/** At three UTF-8 bytes each, this leaves room for an extension and a copy number within 255 bytes. */
const MAX_STEM_LENGTH = 72;
/** Reserved by some file system or link syntax, control characters, and marks that reorder text. */
const UNSAFE = /[\\/:*?"<>|%#[\]\u0000-\u001f\u007f-\u009f\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const WINDOWS_DEVICE = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i;

/** A name that any phone, memory card or computer accepts. A copy after the first gets its number. */
export function safeFileName(name: string, copy = 1): string {
  const extension = /\.[a-z\d]{1,8}$/i.exec(name)?.[0] ?? '';
  const plain = name
    .slice(0, name.length - extension.length)
    .replace(UNSAFE, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+/, '');
  const stem = wholeLetters(plain.slice(0, MAX_STEM_LENGTH))
    .replace(/^[. ]+|[. ]+$/g, '')
    .replace(WINDOWS_DEVICE, '$1_$2');
  return `${stem || 'Tezgah'}${copy > 1 ? ` (${copy})` : ''}${extension}`;
}
