import { createContext, use } from 'react';
import { createFormat, type Format } from '@/lib/format';
import { DEFAULT_SETTINGS } from '@/src/rules/blanks';

export const FormatContext = createContext(
  createFormat(DEFAULT_SETTINGS.language, DEFAULT_SETTINGS.currency),
);

export const useFormat = (): Format => use(FormatContext);
