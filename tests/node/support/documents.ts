import { createFormat } from '@/lib/format';
import { i18n } from '@/lib/i18n';

export const wording = (language = 'en') => ({
  t: i18n.getFixedT(language),
  format: createFormat(language, '₺'),
});

/** A printed document's rows, with a bar between the cells that hold something. */
export const rowsIn = (html) =>
  html
    .slice(html.indexOf('<body'))
    .split(/(?=<div class="row|<h2)/)
    .map((row) =>
      row
        .split(/<[^>]*>/)
        .filter(Boolean)
        .join(' | '),
    );
