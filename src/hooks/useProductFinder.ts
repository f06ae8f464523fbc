import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { i18n } from '@/lib/i18n';
import { inTurn, useCartStore } from '@/src/store/cart';
import { toast } from '@/src/store/toast';
import { useList, useRead, useRepository } from './data';
import { keys } from './data/keys';
import { useNav } from './navigation';
import { useCartActions } from './useCartActions';

const NO_SEARCH = { text: '', entered: false };

/** Best sellers are ranked on leaving the tab, so tiles never move while the owner is selling. */
function useRankingOnLeave() {
  const repository = useRepository();
  const client = useQueryClient();
  const navigation = useNav();
  useEffect(
    () =>
      navigation.addListener('blur', () => {
        repository.rankBestSellers().then(
          () => client.invalidateQueries({ queryKey: keys.list('listProducts') }),
          // The earlier order stays, which loses nothing.
          () => undefined,
        );
      }),
    [client, navigation, repository],
  );
}

/** The Sell tab's products, by search, category or scanned code. */
export function useProductFinder() {
  const repository = useRepository();
  const { addNow } = useCartActions();
  // Enter empties the box for the next scan, so a name that was entered stays on as a chip.
  const [{ text, entered }, setSearch] = useState(NO_SEARCH);
  const setText = (typed: string) => setSearch({ text: typed, entered: false });
  const [chosen, setCategory] = useState<string | null>(null);
  const [unknownCode, setUnknownCode] = useState<string | null>(null);
  const categories = useRead('categories').data ?? [];
  const searching = text.trim() !== '';
  const category = !searching && categories.some(({ name }) => name === chosen) ? chosen : null;
  const list = useList('listProducts', { text, category, sort: 'bestSellers' });
  useRankingOnLeave();
  useEffect(
    () =>
      useCartStore.subscribe((now, before) => {
        if (now.finished && !before.finished) setSearch(NO_SEARCH);
      }),
    [],
  );

  async function lookUp(code: string) {
    const product = (await repository.scan(code))?.product;
    if (product && !product.archived) return addNow(product);
    const isName = /\D/.test(code) && (await repository.listProducts({ text: code })).items.length > 0;
    if (isName) setSearch({ text: code, entered: true });
    else setUnknownCode(code);
  }

  return {
    list,
    text: entered ? '' : text,
    enteredName: entered ? text : null,
    setText,
    searching,
    categories,
    category,
    chooseCategory(name: string | null) {
      setText('');
      setCategory(name);
    },
    unknownCode,
    forgetCode: () => setUnknownCode(null),
    submit: (code: string) => void inTurn(() => lookUp(code)).catch(() => toast(i18n.t('kit.loadFailed'))),
  };
}
