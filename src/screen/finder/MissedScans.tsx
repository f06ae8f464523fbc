import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/atom/Button/Button';
import { IconButton } from '@/components/atom/IconButton/IconButton';
import { Notice } from '@/components/molecules/Notice/Notice';
import { Sheet } from '@/components/organisms/Sheet/Sheet';
import { useAttention } from '@/components/ui/ScrollArea/useAttention';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { layout, radius, space, themedStyles } from '@/lib/theme';
import { useWrite } from '@/src/hooks/data';
import type { Finder } from '@/src/hooks/useFinder';
import { useSettings } from '@/src/hooks/useSettings';
import { codeToKeep } from '@/src/rules/scan';
import type { Miss } from '@/src/store/finder';
import { CodeOwnerSheet } from './CodeOwnerSheet';

const MOST_NAMED = 3;

function useMissWords() {
  const { t } = useTranslation();
  return ({ code, counts, archived }: Miss) =>
    (archived ? t('finder.archived', { name: archived.name }) : t('finder.unknownCode', { code })) +
    (counts.length > 1 ? ` (×${counts.length})` : '');
}

/** The goods that were scanned and are in no list yet. They stay in view until they are dealt with. */
export function MissedScans({ finder, misses }: { finder: Finder; misses: Miss[] }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const [orphan, setOrphan] = useState<Miss | null>(null);
  const lines = misses.map(useMissWords());
  const view = useAttention(lines.at(-1));
  const [only] = misses.length === 1 ? misses : [];
  const { scaleLabels } = useSettings();

  return (
    <View ref={view} style={styles.strip}>
      <View role="alert" style={styles.lines}>
        {lines.slice(-MOST_NAMED).map((line) => (
          <Text key={line} variant="caption" tone="amber">
            {line}
          </Text>
        ))}
        {lines.length > MOST_NAMED && (
          <Text variant="caption" tone="amber">
            {t('finder.andMore', { n: lines.length - MOST_NAMED })}
          </Text>
        )}
      </View>
      {only?.archived ? (
        <BringBack kind="text" finder={finder} miss={only} />
      ) : (
        <Button kind="text" label={t('finder.add')} onPress={() => setOpen(true)} />
      )}
      {only && (
        <IconButton
          icon="close"
          tone="amber"
          label={t('finder.skip', { code: only.code })}
          onPress={() => finder.forget(only)}
        />
      )}
      <Sheet visible={open && !orphan} title={t('finder.missed')} onClose={() => setOpen(false)}>
        {misses.map((miss, index) => (
          <View key={miss.code} role="group" aria-label={miss.code}>
            <View style={layout.row}>
              <Text variant="name" style={layout.fill}>
                {lines[index]}
              </Text>
              <IconButton
                icon="trash-can-outline"
                tone="muted"
                label={t('finder.skip', { code: miss.code })}
                onPress={() => finder.forget(miss)}
              />
            </View>
            {miss.archived ? (
              <BringBack kind="primary" finder={finder} miss={miss} />
            ) : (
              <View style={layout.columns}>
                <Button
                  grow
                  kind="secondary"
                  label={t('finder.addToProduct')}
                  onPress={() => setOrphan(miss)}
                />
                <Button
                  grow
                  label={t('finder.newProduct')}
                  onPress={() => finder.create({ miss, code: codeToKeep(miss.code, scaleLabels !== null) })}
                />
              </View>
            )}
          </View>
        ))}
      </Sheet>
      {orphan && (
        <CodeOwnerSheet
          code={orphan.code}
          onAdded={(product) => finder.settle(orphan, product)}
          onClose={() => setOrphan(null)}
        />
      )}
    </View>
  );
}

function BringBack({ finder, miss, kind }: { finder: Finder; miss: Miss; kind: 'text' | 'primary' }) {
  const { t } = useTranslation();
  const restore = useWrite('setProductArchived');
  async function bringBack() {
    if (miss.archived && (await restore.run(miss.archived.id, false))) finder.settle(miss, miss.archived);
  }
  return (
    <View style={layout.shrink}>
      <Button kind={kind} label={t('finder.bringBack')} busy={restore.pending} onPress={bringBack} />
      <Notice text={restore.error} />
    </View>
  );
}

const useStyles = themedStyles(({ tones }) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    borderRadius: radius.control,
    backgroundColor: tones.amber.tint,
  },
  lines: { flex: 1, paddingVertical: space.xs },
}));
