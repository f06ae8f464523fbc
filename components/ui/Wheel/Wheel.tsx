import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme, type TextTone } from '@/lib/theme';

const UNNOTICED_MS = 150;

/** Takes its children's place once a wait is long enough to notice. In most reads and saves it would only flicker. */
export function Wheel({ tone, children }: { tone: TextTone; children?: ReactNode }) {
  const { inkOf } = useTheme();
  const [noticed, setNoticed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setNoticed(true), UNNOTICED_MS);
    return () => clearTimeout(timer);
  }, []);
  return noticed ? <ActivityIndicator color={inkOf(tone)} aria-hidden /> : children;
}
