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
  const content = (
    <>
      {icon && <Icon name={icon} tone="accent" />}
      <View style={[layout.wrap, layout.fill]}>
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
      </View>
      {chevron && <Icon name="chevron-right" />}
    </>
  );
  return (
    <View style={[styles.row, trailing ? styles.withControl : null]}>
      {onPress ? (
        <Tap onPress={() => onPress()} style={styles.main}>
          {content}
        </Tap>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {trailing}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1, borderColor: colors.rowLine },
  withControl: { paddingRight: space.sm },
  main: {
    ...layout.row,
    flex: 1,
    gap: space.md,
    minHeight: size.row,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  words: { flex: 1, gap: 2 },
  figures: { ...layout.trailing, alignItems: 'flex-end', gap: 2 },
}));
