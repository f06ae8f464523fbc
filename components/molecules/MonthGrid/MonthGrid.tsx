import { Calendar, LocaleConfig } from 'react-native-calendars';
import { languageOf, useTranslation } from '@/lib/i18n';
import { kit } from '@/lib/i18n/kit';
import { space } from '@/lib/theme';
import { DayCell, DayChoiceContext, type DayChoice } from './DayCell';
import { MonthHeader } from './MonthHeader';

const theme = { weekVerticalMargin: 0, calendarBackground: 'transparent' };
/** Takes back a little of the sheet's padding, so that seven days of 48 fit a phone 360 wide. */
const fullWidth = { paddingLeft: 0, paddingRight: 0, marginHorizontal: space.md - space.lg };

/** The calendar library keeps its language in a global. */
function speak(language: 'en' | 'tr') {
  const { months, weekdays, weekdaysShort, today } = kit[language];
  LocaleConfig.locales[language] ??= {
    monthNames: months.split(' '),
    monthNamesShort: months.split(' '),
    dayNames: weekdays.split(' '),
    dayNamesShort: weekdaysShort.split(' '),
    today,
  };
  LocaleConfig.defaultLocale = language;
  return language;
}

export function MonthGrid(choice: DayChoice) {
  const { i18n } = useTranslation();
  const { marked, max } = choice;
  return (
    <DayChoiceContext value={choice}>
      <Calendar
        key={speak(languageOf(i18n))}
        current={marked.to > max ? max : marked.to}
        firstDay={1}
        hideExtraDays
        theme={theme}
        style={fullWidth}
        customHeader={MonthHeader}
        dayComponent={DayCell}
      />
    </DayChoiceContext>
  );
}
