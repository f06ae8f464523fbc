import { useTranslation } from 'react-i18next';
import { Calendar, LocaleConfig, type CalendarProps } from 'react-native-calendars';
import { kit } from '@/lib/i18n/kit';
import { colors, family } from '@/lib/theme';
import { addDays, lengthOf } from '@/src/rules/days';
import type { Day, DayRange } from '@/src/types/records';
import { MonthHeader } from './MonthHeader';

const theme: CalendarProps['theme'] = {
  textDayFontFamily: family.regular,
  textDayFontWeight: 'normal',
  dayTextColor: colors.text,
  todayTextColor: colors.accent,
};

/** The calendar library keeps its language in a global. */
function speak(language: 'en' | 'tr') {
  const { months, weekdays, weekdaysShort } = kit[language];
  LocaleConfig.locales[language] ??= {
    monthNames: months.split(' '),
    monthNamesShort: months.split(' '),
    dayNames: weekdays.split(' '),
    dayNamesShort: weekdaysShort.split(' '),
  };
  LocaleConfig.defaultLocale = language;
  return language;
}

function marksFor(range: DayRange) {
  const days = Array.from({ length: lengthOf(range) }, (_, index) => addDays(range.from, index));
  return Object.fromEntries(
    days.map((day) => {
      const startingDay = day === range.from;
      const endingDay = day === range.to;
      const look =
        startingDay || endingDay
          ? { color: colors.accent, textColor: colors.onAccent }
          : { color: colors.accentTint, textColor: colors.accent };
      return [day, { startingDay, endingDay, ...look }];
    }),
  );
}

interface Props {
  marked: DayRange;
  /** The last day that can be chosen. */
  max?: Day;
  onPick: (day: Day) => void;
}

export function MonthGrid({ marked, max, onPick }: Props) {
  const { i18n } = useTranslation();
  return (
    <Calendar
      key={speak(i18n.language === 'tr' ? 'tr' : 'en')}
      current={max && marked.to > max ? max : marked.to}
      maxDate={max}
      firstDay={1}
      hideExtraDays
      disableAllTouchEventsForDisabledDays
      markingType="period"
      markedDates={marksFor(marked)}
      theme={theme}
      customHeader={MonthHeader}
      onDayPress={({ dateString }) => onPick(dateString)}
    />
  );
}
