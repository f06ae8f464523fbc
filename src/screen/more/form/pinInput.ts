import type { TextInputProps } from 'react-native';

export const pinInput = {
  secureTextEntry: true,
  inputMode: 'numeric',
  autoComplete: 'off',
  maxLength: 6,
} satisfies TextInputProps;
