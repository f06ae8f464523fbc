import { Panel } from '@/components/atom/Panel/Panel';
import { Notice } from '@/components/molecules/Notice/Notice';
import { Segments } from '@/components/molecules/Segments/Segments';
import { useTranslation } from '@/lib/i18n';
import { useWrite } from '@/src/hooks/data';
import { useSettings } from '@/src/hooks/useSettings';
import { LABEL_READINGS } from '@/src/types/settings';

/** Out of sight until a scale's label has been scanned. */
export function LabelSetting() {
  const { t } = useTranslation();
  const { scaleLabels } = useSettings();
  const save = useWrite('saveSettings', { saved: true });
  if (scaleLabels === null) return null;
  return (
    <Panel>
      <Segments
        label={t('finder.labelSetting')}
        value={scaleLabels}
        onChange={(reading) => void save.run({ scaleLabels: reading })}
        options={LABEL_READINGS.map((value) => ({ value, label: t(`finder.${value}`) }))}
      />
      <Notice text={save.error} />
    </Panel>
  );
}
