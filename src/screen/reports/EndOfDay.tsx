import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/atom/Button/Button';
import { ListRow } from '@/components/molecules/ListRow/ListRow';
import { Page } from '@/components/templates/Page/Page';
import { PagedList } from '@/components/templates/PagedList/PagedList';
import { WaitingPage } from '@/components/templates/WaitingPage/WaitingPage';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { layout } from '@/lib/theme';
import { differenceBadge, endOfDayTables } from '@/src/documents/drawerTables';
import { rangeText } from '@/src/documents/reportWords';
import { useList, useRead } from '@/src/hooks/data';
import { useNav, useParams } from '@/src/hooks/navigation';
import { useFormat } from '@/src/hooks/useFormat';
import { useReportPdf } from '@/src/hooks/useReportPdf';
import { useToday } from '@/src/hooks/useToday';
import { ALL_TIME, oneDay } from '@/src/rules/days';
import { differenceOf, type DrawerCount } from '@/src/rules/drawer';
import { BackupDue } from '@/src/screen/backup/BackupDue';
import type { ShopRecord } from '@/src/types/records';
import { FigureTables } from './FigureTables';
import { CountSheet } from './form/CountSheet';
import { Section } from './Section';
import { useOpenTabs } from './useOpenTabs';

export function EndOfDay() {
  const { t } = useTranslation();
  const format = useFormat();
  const nav = useNav();
  const pdf = useReportPdf();
  const today = useToday();
  const [day, setDay] = useState(useParams('EndOfDay').day);
  const [counting, setCounting] = useState<DrawerCount['reason'] | null>(null);
  const [saves, setSaves] = useState(0);
  const query = useRead('drawer', day);
  const counts = useList('recordsAbout', { about: 'counts' }, ALL_TIME);
  const openTabs = useOpenTabs();
  const frame = { title: t('reports.drawer.title'), onBack: nav.goBack };
  const drawer = query.data;
  if (!drawer) return <WaitingPage {...frame} query={query} />;
  const last = drawer.counts.at(-1);
  const tablesWith = (shown: DrawerCount[]) =>
    endOfDayTables({ ...drawer, counts: shown }, today, openTabs, { t, format });
  // The morning's "No difference" on top would pass for tonight's. Every count is in the list below, and in the PDF.
  const tables = tablesWith(last && (last.reason === 'counted' || differenceOf(last)) ? [last] : []);

  /** A count is always of the present moment, and the page starts again from the top, where it stands. */
  function showCount() {
    setDay(today);
    setSaves(saves + 1);
  }

  const openLast = last && (
    <Button
      kind="text"
      label={t('reports.drawer.mistyped')}
      style={layout.shrink}
      onPress={() => nav.push('Record', { id: last.id })}
    />
  );
  const header = (
    <>
      <Text variant="name">{rangeText(oneDay(day), format)}</Text>
      {day === today && !last && (
        <Button
          kind="secondary"
          label={t('reports.drawer.dayBegan')}
          onPress={() => setCounting('dayBegan')}
        />
      )}
      <FigureTables tables={tables} range={oneDay(day)} />
      <BackupDue />
      {counts.items.length > 0 && <Section heading={t('reports.drawer.counts')} />}
    </>
  );
  const footer = (
    <View style={layout.tiles}>
      <Button
        kind="secondary"
        label={t('reports.exportPdf')}
        busy={pdf.busy}
        onPress={() => pdf.endOfDay(drawer, tablesWith(drawer.counts))}
      />
      <Button
        grow
        label={t(day === today ? 'reports.drawer.count' : 'reports.drawer.countNow')}
        onPress={() => setCounting('counted')}
      />
    </View>
  );

  return (
    <Page {...frame} actions={openLast} footer={footer} scroll={false}>
      <PagedList
        key={saves}
        list={counts}
        header={header}
        renderItem={(count) => <PastCount count={count} />}
      />
      {counting && <CountSheet reason={counting} onSaved={showCount} onClose={() => setCounting(null)} />}
    </Page>
  );
}

function PastCount({ count }: { count: ShopRecord }) {
  const { t } = useTranslation();
  const format = useFormat();
  const nav = useNav();
  const voided = count.voidedAt !== null;
  return (
    <ListRow
      title={format.day(count.day)}
      subtitle={count.reason === 'dayBegan' ? t('reasons.dayBegan') : format.time(count)}
      value={format.money(count.total)}
      badge={voided ? { label: t('history.voided') } : differenceBadge(count, { t, format })}
      struck={voided}
      onPress={() => nav.push('Record', { id: count.id })}
    />
  );
}
