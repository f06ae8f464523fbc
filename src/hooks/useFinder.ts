import { useState } from 'react';
import { useStore } from 'zustand';
import { buzz } from '@/apis/platform/haptics';
import { i18n } from '@/lib/i18n';
import { distinct } from '@/src/rules/collections';
import { barcodeEnding, countFor, looksLikeCode, productFromSearch, requestIn } from '@/src/rules/picking';
import { needsReading, pickedBy, tapped, type Picked, type Scan } from '@/src/rules/scan';
import { fold } from '@/src/rules/text';
import type { Repository } from '@/src/service/repository';
import { EMPTY_BOX, createFinderStore, type Miss } from '@/src/store/finder';
import { toast } from '@/src/store/toast';
import type { Product } from '@/src/types/products';
import type { Quantity } from '@/src/types/records';
import type { LabelReading } from '@/src/types/settings';
import { useRepository } from './data';
import { useNewProduct } from './useNewProduct';
import { useSettings } from './useSettings';

interface Options {
  /** Gets every product, however it was found: scanned, tapped, brought back or newly made. */
  onPick: (picked: Picked) => void;
  /** For a purchase or a count, which gives a new product its stock. */
  stockFollows?: boolean;
  /** Runs each pick in its turn, where something else may be using the list that it joins. */
  inTurn?: (job: () => Promise<void>) => Promise<void>;
  /** The id of that list, where there are several. Each keeps its own missed scans. */
  ownerId?: () => string;
}

async function firstScan(repository: Repository, codes: (string | null)[]) {
  for (const code of distinct(codes)) {
    const scan = await repository.scan(code);
    if (scan) return { code, scan };
  }
  return null;
}

const atOnce = (job: () => Promise<void>) => job();

/**
 * Finding a product by scan or by name. Draw it with `FinderBox` and `FinderNotes`, list
 * `useList('pickProducts', { text: finder.search })`, and give a tapped result to `choose`.
 */
export function useFinder({ onPick, stockFollows, inTurn = atOnce, ownerId }: Options) {
  const repository = useRepository();
  const { scaleLabels } = useSettings();
  const [store] = useState(createFinderStore);
  const { getState, setState } = store;
  const search = useStore(store, (state) => (requestIn(state.search).rest === '' ? '' : state.search));
  const run = (job: () => unknown) =>
    void inTurn(async () => void (await job())).catch(() => toast(i18n.t('kit.loadFailed')));

  function take(scan: Scan, count: Quantity | null, reading: LabelReading | null) {
    if (reading !== null || !needsReading(scan)) return onPick(pickedBy(scan, reading ?? 'weight', count));
    setState(({ labels }) => ({ labels: [...labels, { scan, count }] }));
  }

  function miss(code: string, count: Quantity | null, archived: Product | null) {
    buzz();
    const owner = ownerId?.();
    const { misses } = getState();
    const earlier = misses.find((other) => other.code === code && other.owner === owner);
    const counts = [...(earlier?.counts ?? []), count];
    setState({ misses: [...misses.filter((other) => other !== earlier), { code, counts, archived, owner }] });
  }

  async function lookUp(text: string, burst: string | null) {
    const { count, rest } = requestIn(text);
    if (rest === '') return setState({ search: text });
    const ending = barcodeEnding(rest, burst);
    const found = await firstScan(repository, [text, rest, ending, burst]);
    if (found) {
      const { code, scan } = found;
      const times = code === rest ? count : null;
      return scan.product.archived ? miss(code, times, scan.product) : take(scan, times, scaleLabels);
    }
    if (/^\d+$/.test(rest)) return miss(rest, count, null);
    if (ending !== null && (burst === ending || !looksLikeCode(rest))) return miss(ending, null, null);
    const [best, second] = (await repository.pickProducts({ text })).items;
    if (!best && looksLikeCode(rest)) return miss(rest, count, null);
    const certain = best && (!second || fold(best.name) === fold(rest));
    if (certain && countFor(text, best) !== null) return onPick(tapped(best, count));
    if (!best) buzz();
    setState({ search: text });
  }

  const forget = (gone: Miss) =>
    setState(({ misses }) => ({
      misses: misses.filter(({ code, owner }) => code !== gone.code || owner !== gone.owner),
    }));

  function choose(product: Product) {
    const { typed, search: entered } = getState();
    setState(EMPTY_BOX);
    run(() => onPick(tapped(product, countFor(typed || entered, product))));
  }

  /** Hands a missed scan over, as often as it was scanned, once this product has its code. */
  function settle(missed: Miss, product: Product) {
    run(async () => {
      const scan = await repository.scan(missed.code);
      forget(missed);
      for (const count of missed.counts) {
        take(
          scan?.product.id === product.id ? scan : { product, inPacks: false, labelValue: null },
          count,
          scaleLabels,
        );
      }
    });
  }

  const openForm = useNewProduct((product) => {
    const { making } = getState();
    if (making) settle(making, product);
    else choose(product);
  });

  return {
    store,
    /** Empty unless something is searched for. */
    search,
    choose,
    settle,
    forget,
    /** Enter. `burst` is the part of the text that came at a scanner's pace. */
    enter(text: string, burst: string | null) {
      // A count that was entered alone waits for what it counts.
      const waiting = getState().search;
      const counted = waiting !== '' && requestIn(waiting).rest === '' && requestIn(text).count === null;
      setState(EMPTY_BOX);
      run(() => lookUp(counted ? waiting + text : text, burst));
    },
    /** Opens the product form: for a missed scan with the code to keep, or else from the search. */
    create(from?: { miss: Miss; code: string }) {
      setState({ making: from?.miss ?? null });
      openForm({ ...(from ? { code: from.code } : productFromSearch(getState().search)), stockFollows });
    },
    /** Null drops the labels that wait. */
    readLabels(reading: LabelReading | null) {
      const { labels } = getState();
      setState({ labels: [] });
      if (reading) run(() => labels.forEach(({ scan, count }) => take(scan, count, reading)));
    },
  };
}

export type Finder = ReturnType<typeof useFinder>;
