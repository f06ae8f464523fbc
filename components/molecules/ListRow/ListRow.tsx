import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge, type BadgeProps } from '@/components/atom/Badge/Badge';
import { Icon, type IconName } from '@/components/ui/Icon/Icon';
import { Tap } from '@/components/ui/Tap/Tap';
import { Text } from '@/components/ui/Text/Text';
import { layout, size, space, themedStyles, useRoom, type TextTone } from '@/lib/theme';

interface Props {
  title: string;
  subtitle?: string | null;
  value?: string | null;
  valueTone?: TextTone;
  /** A small line under the value. */
  caption?: string | null;
  badge?: BadgeProps | null;
  icon?: IconName;
  chevron?: boolean;
  /** A control of its own, beside the part that is pressed. */
  trailing?: ReactNode;
  struck?: boolean;
  onPress?: () => void;
}

export function ListRow(props: Props) {
  const styles = useStyles();
  const { title, subtitle, value, valueTone, caption, badge, icon, chevron, trailing, struck, onPress } =
    props;
  const { forWords } = useRoom();
  const words = (
    <View style={[styles.words, forWords]}>
      <Text variant="name" numberOfLines={2} struck={struck}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="second" numberOfLines={2}>
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
  const figures =
    value || caption || badge ? (
      <View style={styles.figures}>
        {value ? (
          <Text variant="money" align="right" tone={struck ? undefined : valueTone} struck={struck}>
            {value}
          </Text>
        ) : null}
        {caption ? (
          <Text variant="caption" align="right">
            {caption}
          </Text>
        ) : null}
        {badge && <Badge {...badge} />}
      </View>
    ) : null;
  // Lists draw many rows, so a row has only the boxes that its parts need.
  const flanked = Boolean(icon || chevron);
  const content = (
    <>
      {icon && <Icon name={icon} tone="accent" />}
      {flanked && figures ? (
        <View style={[layout.wrap, layout.fill]}>
          {words}
          {figures}
        </View>
      ) : (
        <>
          {words}
          {figures}
        </>
      )}
      {chevron && <Icon name="chevron-right" />}
    </>
  );
  const style = [styles.main, !flanked && styles.wrapping, trailing ? layout.fill : styles.ruled];
  const main = onPress ? (
    <Tap meaning={title} onPress={onPress} style={style}>
      {content}
    </Tap>
  ) : (
    <View style={style}>{content}</View>
  );
  return trailing ? (
    <View style={[styles.withControl, styles.ruled]}>
      {main}
      {trailing}
    </View>
  ) : (
    main
  );
}

const useStyles = themedStyles(({ colors }) => ({
  ruled: { borderBottomWidth: 1, borderColor: colors.rowLine },
  withControl: { flexDirection: 'row', alignItems: 'center', paddingRight: space.sm },
  wrapping: { flexWrap: 'wrap', alignContent: 'center' },
  main: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: space.md,
    minHeight: size.row,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
  words: { flex: 1, gap: 2 },
  figures: { ...layout.trailing, alignItems: 'flex-end', gap: 2 },
}));
