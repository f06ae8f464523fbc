import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/atom/IconButton/IconButton';
import { ToastSlot } from '@/components/molecules/ToastSlot/ToastSlot';
import { KeyboardSpace } from '@/components/ui/KeyboardSpace/KeyboardSpace';
import { ScrollArea } from '@/components/ui/ScrollArea/ScrollArea';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { layout, size, space, themedStyles } from '@/lib/theme';

interface Props {
  title: string;
  onBack?: () => void;
  /** Icon buttons after the title. */
  actions?: ReactNode;
  /** Search and filters, which stay in view under the title. */
  controls?: ReactNode;
  /** Stays in view under the content, above the keyboard. */
  footer?: ReactNode;
  /** False leaves the content unpadded and unscrolled, for a PagedList. */
  scroll?: boolean;
  children?: ReactNode;
}

export function Page(props: Props) {
  const { title, onBack, actions, controls, footer, scroll = true, children } = props;
  const styles = useStyles();
  const { t } = useTranslation();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const aboveTabs = use(BottomTabBarHeightContext) !== undefined;
  return (
    <KeyboardSpace style={[styles.page, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View style={[styles.header, layout.column, !onBack && styles.indented]}>
        {onBack && <IconButton icon="arrow-left" label={t('common.back')} onPress={onBack} />}
        <Text
          role="heading"
          aria-level={1}
          variant={onBack ? 'figure' : 'title'}
          numberOfLines={2}
          style={onBack ? layout.fill : styles.tabTitle}
        >
          {title}
        </Text>
        {actions}
      </View>
      {controls ? <View style={[layout.controls, layout.column]}>{controls}</View> : null}
      {scroll ? (
        <ScrollArea style={layout.fill} contentContainerStyle={[styles.content, layout.column]}>
          {children}
        </ScrollArea>
      ) : (
        <View style={[layout.fill, layout.column]}>{children}</View>
      )}
      <ToastSlot />
      <View style={[footer ? styles.bar : null, { paddingBottom: aboveTabs ? 0 : bottom }]}>
        {footer ? <View style={[styles.footer, layout.column]}>{footer}</View> : null}
      </View>
    </KeyboardSpace>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  page: { backgroundColor: colors.page },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.touch,
    paddingHorizontal: space.xs,
  },
  // One short word, which keeps its width while the actions give way.
  tabTitle: { flexGrow: 1 },
  indented: { paddingLeft: space.lg },
  content: { gap: space.md, padding: space.lg, paddingTop: space.xs },
  bar: { backgroundColor: colors.panel, borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.line },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
}));
