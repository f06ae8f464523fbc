import { create } from 'zustand';

export const useLock = create(() => ({ hasPin: false, locked: false }));
