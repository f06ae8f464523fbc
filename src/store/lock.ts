import { create } from 'zustand';

/** `unreadable` means that there may be a PIN, and the secure store will not say. */
export const useLock = create(() => ({ hasPin: false, locked: false, unreadable: false }));
