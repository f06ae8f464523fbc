import { Heading } from '@/components/atom/Heading/Heading';
import { Panel } from '@/components/atom/Panel/Panel';
import { ListRow } from '@/components/molecules/ListRow/ListRow';
import { Page } from '@/components/templates/Page/Page';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { useNav } from '@/src/hooks/navigation';
import { useSettings } from '@/src/hooks/useSettings';
import { BackupReminder } from '@/src/screen/backup/BackupReminder';

export function MoreMenu() {
  const { t } = useTranslation();
  const { navigate } = useNav();
  const { shopName } = useSettings();
  return (
    <Page title={t('shell.More')}>
      <BackupReminder />
      <Heading>{t('more.records')}</Heading>
      <Panel flush>
        <ListRow
          chevron
          icon="receipt-text-outline"
          title={t('more.sales')}
          onPress={() => navigate('SalesHistory')}
        />
        <ListRow
          chevron
          icon="truck-outline"
          title={t('more.purchases')}
          onPress={() => navigate('Purchases')}
        />
        <ListRow
          chevron
          icon="wallet-outline"
          title={t('more.expenses')}
          onPress={() => navigate('Expenses')}
        />
      </Panel>
      <Heading>{t('more.shop')}</Heading>
      <Panel flush>
        <ListRow chevron icon="backup-restore" title={t('more.backup')} onPress={() => navigate('Backup')} />
        <ListRow
          chevron
          icon="cog-outline"
          title={t('more.settings')}
          subtitle={shopName}
          onPress={() => navigate('Settings')}
        />
      </Panel>
      <Text variant="caption" tone="muted" align="center">
        {t('more.localOnly')}
      </Text>
    </Page>
  );
}
