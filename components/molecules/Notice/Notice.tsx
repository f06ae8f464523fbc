import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/atom/Button/Button';
import { IconButton } from '@/components/atom/IconButton/IconButton';
import { Icon } from '@/components/ui/Icon/Icon';
import { useAttention } from '@/components/ui/ScrollArea/useAttention';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { layout, radius, space, useTheme, type Tone } from '@/lib/theme';

interface Props {
  /** Nothing is drawn without it, so an error can be passed as it comes. */
  text: string | null | undefined;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
  onClose?: () => void;
  /** A fact about the page and no answer to an action, so it is neither announced nor scrolled to. */
  quiet?: boolean;
}

/** An error (red), a warning (amber) or a result (green) scrolls into view and is announced. */
export function Notice({ text, tone = 'red', action, onClose, quiet }: Props) {
  const { tones } = useTheme();
  const { t } = useTranslation();
  const urgent = tone === 'red' || tone === 'amber';
  const view = useAttention(!quiet && (urgent || tone === 'green') ? text : null);
  if (!text) return null;
  return (
    <View
      ref={view}
      style={[styles.notice, { backgroundColor: tones[tone].tint }, onClose && styles.closable]}
    >
      <Icon name={urgent ? 'alert-circle-outline' : 'information-outline'} size={20} tone={tone} />
      <Text role={urgent ? 'alert' : 'status'} variant="second" tone={tone} style={styles.text}>
        {text}
      </Text>
      {action && <Button kind="text" {...action} style={styles.action} />}
      {onClose && <IconButton icon="close" tone={tone} label={t('common.close')} onPress={onClose} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { ...layout.row, paddingHorizontal: space.md, borderRadius: radius.control },
  closable: { paddingRight: 0 },
  text: { flex: 1, paddingVertical: space.md },
  action: { maxWidth: '40%', paddingHorizontal: 0 },
});
