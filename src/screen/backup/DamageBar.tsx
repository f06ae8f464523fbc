import { SafeAreaView } from 'react-native-safe-area-context';
import { Notice } from '@/components/molecules/Notice/Notice';
import { useTranslation } from '@/lib/i18n';
import { useShopState } from '@/src/store/shop';

/** Stays under every screen while the owner looks through a damaged shop. */
export function DamageBar() {
  const { t } = useTranslation();
  return (
    <SafeAreaView edges={['bottom', 'left', 'right']}>
      <Notice
        quiet
        text={t('backup.readOnly')}
        action={{
          label: t('backup.restoreHeading'),
          onPress: () => useShopState.setState({ browsing: false }),
        }}
      />
    </SafeAreaView>
  );
}
