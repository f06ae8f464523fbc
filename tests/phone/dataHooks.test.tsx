import { act, renderHook, waitFor } from '@testing-library/react-native';
import { SKIP, useFirstAnswer, useList, useRead, useWrite } from '@/src/hooks/data';
import { dismissToast, useToast } from '@/src/store/toast';
import { openShop, productDraft } from '../node/support/shop';
import { providersOf, wait } from './providers';

beforeAll(() => jest.useFakeTimers());
beforeEach(dismissToast);

async function shopWithTea() {
  const { shop } = await openShop();
  await shop.saveProduct(productDraft('tea'));
  const wrapper = providersOf(shop);
  const mount = (hook, initialProps) => renderHook(hook, { wrapper, initialProps });
  async function reprice(salePrice, options) {
    const write = await mount(() => useWrite('saveProduct', options));
    await act(() => write.result.current.run(productDraft('tea', { salePrice })));
    await wait();
  }
  return { shop, mount, reprice };
}

const priceIn = (query) => query.data?.product.salePrice;

describe('reading', () => {
  test('a read follows a write', async () => {
    const { mount, reprice } = await shopWithTea();
    const page = await mount(() => priceIn(useRead('productFacts', 'tea')));
    await waitFor(() => expect(page.result.current).toBe(12000));
    await reprice(13000);
    expect(page.result.current).toBe(13000);
  });

  test('a screen that opens again never shows the answer from before a write', async () => {
    const { mount, reprice } = await shopWithTea();
    const earlier = await mount(() => useRead('productFacts', 'tea'));
    await wait();
    await earlier.unmount();
    await reprice(13000);
    const shown = new Set();
    await mount(() => shown.add(priceIn(useRead('productFacts', 'tea'))));
    await wait();
    expect([...shown]).toEqual([undefined, 13000]);
  });

  test('an outdated answer that turns out the same is shown', async () => {
    const { mount, reprice } = await shopWithTea();
    const earlier = await mount(() => useRead('getSettings'));
    await wait();
    await earlier.unmount();
    await reprice(13000);
    const again = await mount(() => useRead('getSettings').data?.shopName);
    await waitFor(() => expect(again.result.current).toBe('Corner Shop'));
  });

  test('a skipped read asks nothing and is not pending, until it is wanted', async () => {
    const { shop, mount } = await shopWithTea();
    const asked = [jest.spyOn(shop, 'productFacts'), jest.spyOn(shop, 'listProducts')];
    const { result, rerender } = await mount(
      ({ id }) => [useRead('productFacts', id ?? SKIP), useList('listProducts', id ? { text: id } : SKIP)],
      { id: null },
    );
    await wait();
    expect(result.current.map((query) => query.isPending)).toEqual([false, false]);
    expect(asked.map((spy) => spy.mock.calls.length)).toEqual([0, 0]);
    await rerender({ id: 'tea' });
    await wait();
    expect([priceIn(result.current[0]), result.current[1].items.length]).toEqual([12000, 1]);
  });

  test("a form's first answer ignores the cache, and outlasts writes", async () => {
    const { shop, mount, reprice } = await shopWithTea();
    await mount(() => [useRead('productFacts', 'tea'), useFirstAnswer('productFacts', 'tea')]);
    await wait();
    await shop.saveProduct(productDraft('tea', { salePrice: 12500 }));
    const form = await mount(() => priceIn(useFirstAnswer('productFacts', 'tea')));
    await wait();
    await reprice(13000);
    expect(form.result.current).toBe(12500);
  });
});

describe('writing', () => {
  test('a second run is ignored while the first is pending, and heard after it', async () => {
    const { shop, mount } = await shopWithTea();
    const { result } = await mount(() => useWrite('saveProduct'));
    const save = (id) => result.current.run(productDraft(id));
    await act(() => Promise.all([save('first'), save('second')]));
    await act(() => save('third'));
    const { items } = await shop.listProducts({ sort: 'name' });
    expect(items.map(({ name }) => name)).toEqual(['first', 'tea', 'third']);
  });

  test('a refusal is named and shows no toast; the retry clears it and does', async () => {
    const { mount } = await shopWithTea();
    const { result } = await mount(() => useWrite('saveProduct', { saved: ({ name }) => `${name} saved` }));
    await act(() => result.current.run(productDraft('salt', { name: 'x'.repeat(81) })));
    expect(result.current).toMatchObject({ problem: 'nameTooLong', pending: false });
    expect(useToast.getState().shown).toBeNull();
    await act(() => result.current.run(productDraft('salt')));
    expect(result.current).toMatchObject({ problem: null, error: null });
    expect(useToast.getState().shown.text).toBe('salt saved');
  });
});

describe('a write that patches', () => {
  const patch = (cached, saved) => {
    const isShelf = ({ sort }) => sort === 'name';
    cached.rows('listProducts', isShelf, (row) => (row.id === saved.id ? saved : row));
    cached.answer('getProducts', (old, ids) =>
      ids.length === 1 && ids[0] === saved.id ? [saved] : undefined,
    );
    cached.reread('productFacts');
  };
  const teaIn = ({ result }) => result.current.items.find(({ id }) => id === 'tea')?.salePrice;

  test('changes every scrolled page without reading one, and rereads only what it names', async () => {
    const { shop, mount, reprice } = await shopWithTea();
    for (let count = 0; count < 120; count += 1) await shop.saveProduct(productDraft(`item ${count}`));
    const shelf = await mount(() => useList('listProducts', { sort: 'name' }));
    const page = await mount(() => [useRead('productFacts', 'tea'), useRead('getProducts', ['tea'])]);
    await wait();
    expect(shelf.result.current.outgrowsPage).toBe(true);
    while (shelf.result.current.items.length < 121) {
      shelf.result.current.loadMore();
      await wait();
    }
    const asked = ['listProducts', 'getProducts', 'productFacts'].map((name) => jest.spyOn(shop, name));
    await reprice(13000, { patch });
    const [facts, products] = page.result.current;
    expect([teaIn(shelf), priceIn(facts), products.data[0].salePrice]).toEqual([13000, 13000, 13000]);
    await mount(() => useList('listProducts', { sort: 'name' }));
    expect(asked.map((spy) => spy.mock.calls.length)).toEqual([0, 0, 1]);
  });

  test('leaves the rest outdated, to be read when next shown', async () => {
    const { mount, reprice } = await shopWithTea();
    const useStock = () => useList('listProducts', { sort: 'name' });
    const earlier = await mount(useStock);
    await wait();
    await earlier.unmount();
    await reprice(13000, { patch });
    const stock = await mount(useStock);
    await waitFor(() => expect(teaIn(stock)).toBe(13000));
  });

  test('is not undone by a read that was under way', async () => {
    const { shop, mount, reprice } = await shopWithTea();
    const shelf = await mount(() => useList('listProducts', { sort: 'name' }));
    await wait();
    const before = await shop.listProducts({ sort: 'name' });
    const late = new Promise((resolve) => setTimeout(resolve, 500, before));
    jest.spyOn(shop, 'listProducts').mockReturnValueOnce(late);
    shelf.result.current.retry();
    await reprice(13000, { patch });
    await act(() => jest.advanceTimersByTimeAsync(1000));
    expect(teaIn(shelf)).toBe(13000);
  });

  test('reads everything again if the patch fails', async () => {
    const { mount, reprice } = await shopWithTea();
    const shelf = await mount(() => useList('listProducts', { sort: 'name' }));
    await wait();
    await reprice(13000, { patch: () => Promise.reject(new Error('A fault in a patch')) });
    expect(teaIn(shelf)).toBe(13000);
  });
});
