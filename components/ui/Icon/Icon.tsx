import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useTheme, type TextTone } from '@/lib/theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: TextTone;
  color?: string;
}

/** Decoration only: whatever holds an icon carries the label. */
export function Icon({ name, size = 22, tone = 'muted', color }: Props) {
  const { inkOf } = useTheme();
  return <MaterialCommunityIcons name={name} size={size} color={color ?? inkOf(tone)} aria-hidden />;
}
