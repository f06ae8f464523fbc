import { StyleSheet, View } from 'react-native';
import { Notice } from '@/components/molecules/Notice/Notice';
import { Sheet } from '@/components/organisms/Sheet/Sheet';
import { Icon } from '@/components/ui/Icon/Icon';
import { Tap } from '@/components/ui/Tap/Tap';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { size, space, useTheme } from '@/lib/theme';
import { useWrite } from '@/src/hooks/data';
import { caseKey } from '@/src/rules/text';
import { closeSheet } from '@/src/store/till';
import { CATEGORY_COLOURS, type CategoryColour } from '@/src/types/settings';
import { useCategories } from './useCategories';

export function ColourSheet() {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const { names, colours } = useCategories();
  const save = useWrite('saveSettings');

  // Every category's colour is saved, so that choosing one moves no other.
  function choose(name: string, chosen: CategoryColour) {
    const all = [...new Map(colours).set(caseKey(name), chosen)];
    void save.run({ categoryColours: all.map(([category, colour]) => ({ category, colour })) });
  }

  return (
    <Sheet visible title={t('sell.colours')} onClose={closeSheet}>
      <Notice text={save.error} />
      {names.map((name) => (
        <View key={name}>
          <Text variant="name">{name}</Text>
          <View role="radiogroup" aria-label={name} style={styles.swatches}>
            {CATEGORY_COLOURS.map((colour) => {
              const chosen = colours.get(caseKey(name)) === colour;
              return (
                <Tap
                  key={colour}
                  role="radio"
                  aria-label={t(`sell.colour.${colour}`)}
                  aria-checked={chosen}
                  onPress={() => choose(name, colour)}
                  style={styles.swatch}
                >
                  <View style={[styles.paint, { backgroundColor: tones[colour].fill }]}>
                    {chosen && <Icon name="check-bold" tone="onAccent" />}
                  </View>
                </Tap>
              );
            })}
          </View>
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -space.xs },
  paint: { width: 36, height: 36, borderRadius: 18, alignItems: 'center', justifyContent: 'center' },
  swatch: { width: size.touch, height: size.touch, alignItems: 'center', justifyContent: 'center' },
});
