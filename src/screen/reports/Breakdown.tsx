import { Button } from '@/components/atom/Button/Button';
import { Empty } from '@/components/molecules/Empty/Empty';
import { Loaded } from '@/components/templates/Loaded/Loaded';
import { Page } from '@/components/templates/Page/Page';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { BREAKDOWNS } from '@/src/documents/figureTables';
import { rangeText } from '@/src/documents/reportWords';
import { useRead } from '@/src/hooks/data';
import { useNav, useParams } from '@/src/hooks/navigation';
import { useFormat } from '@/src/hooks/useFormat';
import type { Overview } from '@/src/rules/report';
import { FigureTables } from './FigureTables';

export function Breakdown() {
  const { of, range } = useParams('Breakdown');
  const { t } = useTranslation();
  const format = useFormat();
  const nav = useNav();
  const title = t(`reports.breakdown.${of}`);
  const days = rangeText(range, format);

  function sums({ figures, needsCosts }: Overview) {
    const [first, ...others] = BREAKDOWNS[of](figures, { t, format });
    if (!first) return <Empty title={t('reports.nothing')} hint={t('reports.nothingHint')} />;
    // A table that has the page's own title is headed by the dates instead.
    const namesake = first.heading === title;
    return (
      <>
        {!namesake && <Text variant="second">{days}</Text>}
        <FigureTables tables={[namesake ? { ...first, heading: days } : first, ...others]} range={range} />
        {of === 'earnings' && needsCosts && (
          <Button
            kind="tonal"
            label={t('reports.costs.enter')}
            onPress={() => nav.push('MissingCosts', { range })}
          />
        )}
      </>
    );
  }

  return (
    <Page title={title} onBack={nav.goBack}>
      <Loaded query={useRead('overview', range)}>{sums}</Loaded>
    </Page>
  );
}
