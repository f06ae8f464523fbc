import { create } from 'zustand';

/** The way out of a screen with unsaved text, held while the owner is asked. */
export const useLeaving = create<{ proceed: (() => void) | null }>(() => ({ proceed: null }));
