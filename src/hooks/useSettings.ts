import { createContext, use } from 'react';
import { DEFAULT_SETTINGS } from '@/src/rules/blanks';
import type { Settings } from '@/src/types/settings';

export const BEFORE_FIRST_RUN: Settings = { ...DEFAULT_SETTINGS, shopName: '', createdAt: '' };

/** Read once, by the gate, because every row of every list needs them. */
export const SettingsContext = createContext(BEFORE_FIRST_RUN);

export const useSettings = (): Settings => use(SettingsContext);
