import { useEffect } from 'react';
import { Platform } from 'react-native';
import { SheetHost } from '@/components/organisms/Sheet/SheetHost';
import { createFormat } from '@/lib/format';
import { languageOf, useTranslation } from '@/lib/i18n';
import { useRead } from '@/src/hooks/data';
import { FormatContext } from '@/src/hooks/useFormat';
import { BEFORE_FIRST_RUN, SettingsContext } from '@/src/hooks/useSettings';
import { useHourlyRefresh } from '@/src/hooks/useToday';
import { DamageBar } from '@/src/screen/backup/DamageBar';
import { CannotOpen } from '@/src/screen/setup/CannotOpen';
import { FirstRun } from '@/src/screen/setup/FirstRun';
import { useShopState } from '@/src/store/shop';
import { LockCover } from './LockCover';
import { Navigator } from './Navigator';
import { ToastHost } from './ToastHost';

/** First run until there is a shop; then the shop, or what keeps it from opening, behind its PIN. */
export function Gate() {
  const { i18n } = useTranslation();
  const { data: settings, error } = useRead('getSettings');
  const trouble = useShopState((state) => state.trouble);
  const browsing = useShopState((state) => state.browsing);
  const language = settings?.language;
  useHourlyRefresh();

  useEffect(() => {
    if (!language) return;
    if (language !== i18n.language) void i18n.changeLanguage(language);
    if (Platform.OS === 'web') document.documentElement.setAttribute('lang', language);
  }, [i18n, language]);

  if (settings === undefined && !trouble) {
    if (error) throw error;
    return null;
  }
  const shop = settings ?? BEFORE_FIRST_RUN;
  return (
    <SettingsContext value={shop}>
      <FormatContext value={createFormat(languageOf(i18n), shop.currency)}>
        <LockCover>
          <ToastHost>
            {settings && (!trouble || browsing) ? (
              <>
                <Navigator />
                {trouble && <DamageBar />}
              </>
            ) : (
              <SheetHost>{trouble ? <CannotOpen trouble={trouble} /> : <FirstRun />}</SheetHost>
            )}
          </ToastHost>
        </LockCover>
      </FormatContext>
    </SettingsContext>
  );
}
