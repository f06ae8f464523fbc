import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Platform, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/atom/IconButton/IconButton';
import { FirstFocus } from '@/components/atom/Input/FirstFocus';
import { ToastSlot } from '@/components/molecules/ToastSlot/ToastSlot';
import { Overlay } from '@/components/organisms/Overlay/Overlay';
import { KeyboardSpace } from '@/components/ui/KeyboardSpace/KeyboardSpace';
import { ScrollArea } from '@/components/ui/ScrollArea/ScrollArea';
import { Tap } from '@/components/ui/Tap/Tap';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { layout, radius, size, space, themedStyles } from '@/lib/theme';
import { coveredProps, useSheetPlace } from './SheetHost';

const CLOSING_DRAG = 96;
const ENTRY_OFFSET = 48;
const onPhone = Platform.OS !== 'web';

interface Props {
  visible: boolean;
  title: string;
  onClose: () => void;
  children?: ReactNode;
  /** Stays in view under the content. */
  footer?: ReactNode;
  /** False gives a tall, unpadded sheet for a list that scrolls itself. */
  scroll?: boolean;
}

/** Its content is mounted only while it is open, so each opening starts afresh, with its first amount focused. */
export function Sheet({ visible, ...rest }: Props) {
  return visible ? (
    <Overlay>
      <FirstFocus>
        <OpenSheet {...rest} />
      </FirstFocus>
    </Overlay>
  ) : null;
}

function OpenSheet({ title, onClose, children, footer, scroll = true }: Omit<Props, 'visible'>) {
  const styles = useStyles();
  const { t } = useTranslation();
  const covered = useSheetPlace(onClose);
  const insets = useSafeAreaInsets();
  // The toast goes where it moves no button: above a short sheet, and at the end of a tall one's content.
  const [tall, setTall] = useState(!scroll);
  const toast = !covered && <ToastSlot />;
  const [offset] = useState(() => new Animated.Value(ENTRY_OFFSET));
  const [settle] = useState(
    () => () => Animated.timing(offset, { toValue: 0, duration: 140, useNativeDriver: onPhone }).start(),
  );
  const drag = usePanGesture({
    runOnJS: true,
    activeOffsetY: space.sm,
    onUpdate: ({ translationY }) => offset.setValue(Math.max(translationY, 0)),
    onDeactivate: ({ translationY }) => {
      settle();
      if (translationY > CLOSING_DRAG) onClose();
    },
  });

  useEffect(settle, [settle]);

  return (
    <KeyboardSpace style={[styles.stage, { paddingTop: insets.top + space.lg }]}>
      <Tap aria-hidden role="none" tabIndex={-1} dims={false} onPress={onClose} style={styles.scrim} />
      <View
        style={styles.above}
        onLayout={({ nativeEvent }) => setTall(nativeEvent.layout.height < size.pay)}
      >
        <View style={styles.toast}>{!tall && toast}</View>
      </View>
      <Animated.View
        role="dialog"
        // Not `aria-modal`, which would hide the toast from VoiceOver. The host hides what a sheet covers.
        {...coveredProps(covered)}
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[
          styles.sheet,
          !scroll && styles.whole,
          { paddingBottom: insets.bottom, transform: [{ translateY: offset }] },
        ]}
      >
        <GestureDetector gesture={drag}>
          <View collapsable={false} style={styles.top}>
            <View style={styles.grip} />
            <View style={layout.row}>
              <Text role="heading" aria-level={2} variant="figure" numberOfLines={4} style={layout.fill}>
                {title}
              </Text>
              <IconButton icon="close" label={t('common.close')} onPress={onClose} />
            </View>
          </View>
        </GestureDetector>
        {scroll ? (
          <ScrollArea
            tabIndex={onPhone ? undefined : 0}

            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollArea>
        ) : (
          <View style={layout.fill}>{children}</View>
        )}
        {tall && toast}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Animated.View>
    </KeyboardSpace>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  stage: { justifyContent: 'flex-end', alignItems: 'center', overflow: 'hidden' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  above: { flex: 1, alignSelf: 'stretch', pointerEvents: 'box-none' },
  toast: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  whole: { height: '100%' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.sheet,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.panel,
  },
  top: { paddingTop: space.sm, paddingLeft: space.lg, paddingRight: space.xs },
  grip: { alignSelf: 'center', width: 36, height: 4, borderRadius: 2, backgroundColor: colors.line },
  content: { gap: space.md, padding: space.lg, paddingTop: space.xs },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.rowLine,
  },
}));
