import { Panel } from '@/components/atom/Panel/Panel';
import { Notice } from '@/components/molecules/Notice/Notice';
import { SwitchRow } from '@/components/molecules/SwitchRow/SwitchRow';
import { useTranslation } from '@/lib/i18n';
import { useDailyFolder } from '@/src/hooks/useUpkeep';
import { LIMITS } from '@/src/rules/limits';

/** Draws nothing on a phone that cannot keep the right to a folder. */
export function DailyBackup() {
  const { t } = useTranslation();
  const folder = useDailyFolder();
  if (!folder) return null;
  const { chosen, busy, choose, stop } = folder;
  const hint = chosen
    ? t('backup.dailyTo', { folder: chosen.name, most: LIMITS.folderBackups })
    : t('backup.dailyHint');
  return (
    <Panel>
      <SwitchRow
        label={t('backup.daily')}
        hint={busy ? t('backup.writing') : hint}
        value={Boolean(chosen)}
        disabled={busy}
        onChange={(on) => (on ? choose() : stop())}
      />
      <Notice
        quiet
        text={chosen?.failed ? t('backup.dailyFailed') : null}
        action={{ label: t('backup.chooseFolder'), onPress: choose }}
      />
    </Panel>
  );
}
