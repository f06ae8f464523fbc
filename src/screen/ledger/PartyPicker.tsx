import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/atom/Button/Button';
import { Empty } from '@/components/molecules/Empty/Empty';
import { Notice } from '@/components/molecules/Notice/Notice';
import { SearchBox } from '@/components/molecules/SearchBox/SearchBox';
import { Sheet } from '@/components/organisms/Sheet/Sheet';
import { PagedList } from '@/components/templates/PagedList/PagedList';
import { useTranslation } from '@/lib/i18n';
import { space } from '@/lib/theme';
import { SKIP, useList, useRead, useWrite } from '@/src/hooks/data';
import { useNewId } from '@/src/hooks/useDevice';
import { useToday } from '@/src/hooks/useToday';
import { byId } from '@/src/rules/collections';
import { fold } from '@/src/rules/text';
import { PLAIN_PARTY } from '@/src/rules/blanks';
import type { Party } from '@/src/types/parties';
import type { PartyType } from '@/src/types/records';
import { PartyRow } from './PartyRow';

interface Props {
  type: PartyType;
  visible: boolean;
  /** Null is "no customer" or "no supplier". The caller closes the sheet. */
  onPick: (party: Party | null) => void;
  onClose: () => void;
}

/** Finds a customer or supplier, or adds one by name on the spot. Picking someone archived brings them back. */
export function PartyPicker({ visible, ...rest }: Props) {
  return visible ? <OpenPicker {...rest} /> : null;
}

function OpenPicker({ type, onPick, onClose }: Omit<Props, 'visible'>) {
  const { t } = useTranslation();
  const id = useNewId();
  const [text, setText] = useState('');
  const list = useList('listParties', { type, text, sort: 'recent' });
  const save = useWrite('saveParty');
  const name = text.trim();
  const today = useToday();
  const restore = useWrite('setPartyArchived');
  const namesakes = useRead('partyNamesakes', type, name || SKIP).data ?? [];
  const items = [...byId([...namesakes, ...list.items]).values()];
  const isNew = name !== '' && !items.some((party) => fold(party.name) === fold(name));

  async function pick(party: Party) {
    if (!party.archived || (await restore.run(party.id, false))) onPick({ ...party, archived: false });
  }

  async function add() {
    const saved = await save.run({ id, type, name, ...PLAIN_PARTY });
    if (saved) onPick(saved.value);
  }

  return (
    <Sheet visible title={t(`ledger.${type}.pick`)} scroll={false} onClose={onClose}>
      <View style={styles.top}>
        <SearchBox label={t('ledger.search')} value={text} onChangeText={setText} />
        <Notice text={save.error ?? restore.error} />
        {isNew && (
          <Button
            kind="tonal"
            icon="account-plus-outline"
            label={t('ledger.addNamed', { name })}
            busy={save.pending}
            onPress={add}
          />
        )}
        {name === '' && (
          <Button kind="secondary" label={t(`ledger.${type}.none`)} onPress={() => onPick(null)} />
        )}
      </View>
      <PagedList
        list={{ ...list, items }}
        renderItem={(party) => (
          <PartyRow party={party} today={today} detail="phone" onPress={() => pick(party)} />
        )}
        empty={
          name === '' ? (
            <Empty title={t(`ledger.${type}.empty`)} hint={t(`ledger.${type}.pickHint`)} />
          ) : (
            <Empty title={t('ledger.noMatch')} />
          )
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.sm },
});
