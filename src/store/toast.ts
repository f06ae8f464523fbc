import { create } from 'zustand';

interface Toast {
  key: number;
  text: string;
  action?: { label: string; onPress: () => void };
}

export const useToast = create<{ shown: Toast | null }>(() => ({ shown: null }));

let count = 0;

export function toast(text: string, action?: Toast['action']): void {
  count += 1;
  useToast.setState({ shown: { key: count, text, action } });
}

export const dismissToast = (): void => useToast.setState({ shown: null });
