import { Panel } from '@/components/atom/Panel/Panel';
import { ListRow } from '@/components/molecules/ListRow/ListRow';
import { Sheet } from '@/components/organisms/Sheet/Sheet';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import type { Problem } from '@/src/types/problems';

interface Props {
  /** As `useWrite` gives it. The question shows while it was refused as `countedSince`. */
  write: { problem: Problem | null; subject: string | null; reset: () => void };
  /** Saves again, with this as the draft's `keepCounts`. */
  onAnswer: (keepCounts: boolean) => void;
}

/** For a back-dated or corrected sale or purchase whose goods have been counted since. */
export function CountedSinceQuestion({ write: { problem, subject, reset }, onAnswer }: Props) {
  const { t } = useTranslation();
  const choice = (keepCounts: boolean, words: 'keepCount' | 'moveStock') => (
    <ListRow
      chevron
      title={t(`sell.${words}`)}
      subtitle={t(`sell.${words}Hint`)}
      onPress={() => {
        reset();
        onAnswer(keepCounts);
      }}
    />
  );
  return (
    <Sheet visible={problem === 'countedSince'} title={t('sell.countedTitle')} onClose={reset}>
      <Text tone="muted">{t('sell.countedSince', { names: subject })}</Text>
      <Panel flush>
        {choice(true, 'keepCount')}
        {choice(false, 'moveStock')}
      </Panel>
    </Sheet>
  );
}
