import { View } from 'react-native';
import { Tap } from '@/components/ui/Tap/Tap';
import { Text } from '@/components/ui/Text/Text';
import { layout, radius, size, space, themedStyles, useRoom } from '@/lib/theme';

interface Props<Value> {
  label?: string;
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** One of two to five choices. Labels wrap, which Turkish needs on a small phone; with enlarged text, the choices do. */
export function Segments<Value>({ label, options, value, onChange }: Props<Value>) {
  const styles = useStyles();
  const { enlarged } = useRoom();
  return (
    <View style={styles.field}>
      {label ? (
        <Text variant="label" tone="muted">
          {label}
        </Text>
      ) : null}
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {options.map((option, index) => {
          const chosen = option.value === value;
          return (
            <Tap
              key={option.label}
              role="radio"
              aria-checked={chosen}
              onPress={() => onChange(option.value)}
              style={[
                styles.segment,
                enlarged || options.length > 3 ? styles.fitted : layout.fill,
                index > 0 && styles.divided,
                chosen && styles.chosen,
              ]}
            >
              <Text variant="label" align="center" tone={chosen ? 'onAccent' : 'muted'}>
                {option.label}
              </Text>
            </Tap>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  field: { gap: space.xs },
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.control,
    backgroundColor: colors.panel,
  },
  fitted: { flexGrow: 1, minWidth: size.touch },
  segment: { minHeight: size.touch, justifyContent: 'center', padding: space.xs },
  divided: { borderLeftWidth: 1, borderColor: colors.line },
  chosen: { backgroundColor: colors.accent },
}));
