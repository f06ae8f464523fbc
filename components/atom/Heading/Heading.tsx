import type { ReactNode } from 'react';
import { Text } from '@/components/ui/Text/Text';

export function Heading({ children }: { children: ReactNode }) {
  return (
    <Text role="heading" aria-level={2} variant="label" tone="muted">
      {children}
    </Text>
  );
}
