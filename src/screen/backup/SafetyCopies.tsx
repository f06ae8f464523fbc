import { Heading } from '@/components/atom/Heading/Heading';
import { Panel } from '@/components/atom/Panel/Panel';
import { ListRow } from '@/components/molecules/ListRow/ListRow';
import { Notice } from '@/components/molecules/Notice/Notice';
import { Loaded } from '@/components/templates/Loaded/Loaded';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { useFormat } from '@/src/hooks/useFormat';
import { useRestore, useSafetyCopies } from '@/src/hooks/useRestore';
import { LIMITS } from '@/src/rules/limits';
import { isUsable } from '@/src/rules/safetyCopies';
import { useShopState } from '@/src/store/shop';
import { RestoreSteps } from './RestoreSteps';

export function SafetyCopies() {
  const { t } = useTranslation();
  const format = useFormat();
  const restore = useRestore();
  const noRoom = useShopState((state) => state.noRoom);
  return (
    <>
      <Heading>{t('backup.copies')}</Heading>
      <Text variant="second">{t('backup.copiesHint', { most: LIMITS.safetyCopies })}</Text>
      <Notice quiet tone="amber" text={noRoom ? t('problems.noRoom') : null} />
      <RestoreSteps restore={restore} />
      <Loaded query={useSafetyCopies()}>
        {(copies) => (
          <Panel flush={copies.length > 0}>
            {copies.length === 0 && <Text tone="muted">{t('backup.noCopies')}</Text>}
            {copies.map((copy) => (
              <ListRow
                key={copy.number}
                title={format.moment(copy.takenAt)}
                {...(isUsable(copy)
                  ? {
                      chevron: true,
                      subtitle: t(`backup.reasons.${copy.reason}`),
                      onPress: () => restore.fromCopy(copy.number),
                    }
                  : { subtitle: t('backup.keptAside'), badge: { label: t('backup.damaged'), tone: 'red' } })}
              />
            ))}
          </Panel>
        )}
      </Loaded>
    </>
  );
}
