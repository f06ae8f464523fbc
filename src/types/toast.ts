export interface Toast {
  key: number;
  text: string;
  action?: {
    label: string;
    onPress: () => void;
    /** The toast lapses as soon as a change in the store makes `holds` false. */
    onlyWhile?: { store: { subscribe: (listener: () => void) => () => void }; holds: () => boolean };
  };
}
