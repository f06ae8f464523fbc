import { Children, useRef, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon } from '@/components/ui/Icon/Icon';
import { Text } from '@/components/ui/Text/Text';
import { layout, space, themedStyles } from '@/lib/theme';

const ARROW_WIDTH = 20;
/** Usually more than a phone's width. */
const CHIPS_AT_ONCE = 6;

interface Props {
  children: ReactNode;
  label?: string;
  /** Breaks into lines instead of scrolling sideways. */
  wrap?: boolean;
}

export function ChipRow({ children, label, wrap }: Props) {
  return (
    <View role="group" aria-label={label}>
      {label ? (
        <Text variant="label" tone="muted">
          {label}
        </Text>
      ) : null}
      {wrap ? <View style={layout.wrap}>{children}</View> : <Sideways>{children}</Sideways>}
    </View>
  );
}

/** When the chips do not all fit, an arrow at the end points to where the rest are. They are drawn once it is scrolled. */
function Sideways({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const chips = Children.toArray(children);
  const many = chips.length > CHIPS_AT_ONCE;
  const measures = useRef({ room: 0, content: 0, offset: 0 });
  const [more, setMore] = useState<'left' | 'right' | null>(many ? 'right' : null);
  const [all, setAll] = useState(false);

  function measured(change: Partial<typeof measures.current>) {
    const { room, content, offset } = Object.assign(measures.current, change);
    if (room === 0 || content === 0) return;
    const fits = content <= room + 1;
    if (fits || offset > 0) setAll(true);
    setMore(fits ? null : offset + room < content ? 'right' : 'left');
  }

  return (
    <View style={styles.row} onLayout={({ nativeEvent }) => measured({ room: nativeEvent.layout.width })}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onContentSizeChange={(content) => measured({ content })}
        onScroll={({ nativeEvent }) => measured({ offset: nativeEvent.contentOffset.x })}
        contentContainerStyle={layout.row}
      >
        {all ? chips : chips.slice(0, CHIPS_AT_ONCE)}
      </ScrollView>
      {more && (
        <View testID={`more-${more}`} style={styles.arrow}>
          <Icon name={`chevron-${more}`} size={ARROW_WIDTH} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: { flexDirection: 'row' },
  arrow: {
    justifyContent: 'center',
    marginVertical: space.sm / 2,
    borderLeftWidth: 1,
    borderColor: colors.line,
  },
}));
