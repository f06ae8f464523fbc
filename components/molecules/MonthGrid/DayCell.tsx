import { createContext, use } from 'react';
import type { DateData } from 'react-native-calendars';
import { Tap, chosenProps } from '@/components/ui/Tap/Tap';
import { Text } from '@/components/ui/Text/Text';
import { radius, size, themedStyles } from '@/lib/theme';
import { ALL_TIME, inRange } from '@/src/rules/days';
import type { Day, DayRange } from '@/src/types/records';

export interface DayChoice {
  marked: DayRange;
  /** The first and the last day that can be chosen. */
  min?: Day;
  max: Day;
  onPick: (day: Day) => void;
}

export const DayChoiceContext = createContext<DayChoice | null>(null);

/** Replaces the library's day, which is too small for a thumb. */
export function DayCell({ date, accessibilityLabel }: { date?: DateData; accessibilityLabel?: string }) {
  const styles = useStyles();
  const choice = use(DayChoiceContext);
  if (!date || !choice) return null;
  const { marked, min = ALL_TIME.from, max, onPick } = choice;
  const day = date.dateString;
  const inside = inRange(day, marked);
  const barred = !inRange(day, { from: min, to: max });
  const atEnd = day === marked.from || day === marked.to;
  return (
    <Tap
      {...chosenProps(inside)}
      aria-label={accessibilityLabel?.trim()}
      disabled={barred}
      onPress={() => onPick(day)}
      style={[styles.cell, inside && styles.inside, atEnd && styles.end]}
    >
      <Text align="center" tone={atEnd ? 'onAccent' : inside ? 'accent' : barred ? 'faint' : 'text'}>
        {date.day}
      </Text>
    </Tap>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  cell: { alignSelf: 'stretch', minHeight: size.touch, justifyContent: 'center' },
  inside: { backgroundColor: colors.accentTint },
  end: { backgroundColor: colors.accent, borderRadius: radius.control },
}));
