// The Sell tab on real SQLite, with React Native's own text field and its commands to the native view.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { DeviceEventEmitter, Keyboard, Platform } from 'react-native';
import TextInputState from 'react-native/Libraries/Components/TextInput/TextInputState';
import { dispatchCommand } from 'react-native/Libraries/ReactNative/RendererProxy';
import { Gate } from '@/app/Gate';
import { nodeDriver } from '@/tools/nodeDriver';
import { STORAGES, openShop, productDraft } from '../node/support/shop';
import { providersOf, tap, wait } from './providers';

jest.unmock('react-native/Libraries/Components/TextInput/TextInput');
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  dispatchCommand: jest.fn(),
  findNodeHandle: () => null,
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => jest.requireActual('node:crypto').randomUUID() }));
jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Error: 'error' },
  notificationAsync: jest.fn(async () => {}),
  selectionAsync: async () => {},
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

// As a phone's host element does. The preset's does nothing.
jest.spyOn(TextInputState, 'registerInput').mockImplementation((input) => {
  input.focus = () => TextInputState.focusTextInput(input);
  input.blur = () => TextInputState.blurTextInput(input);
});

const CODE = '8690000000012';
const box = () => screen.getByLabelText('Search or scan a code', { includeHiddenElements: true });
const press = (name) => tap(name).then(() => wait());
const shows = (name) => expect(screen.getByRole('button', { name })).toBeVisible();

beforeAll(() => jest.useFakeTimers());
beforeEach(() => jest.clearAllMocks());

async function openTill(others = 0) {
  const db = nodeDriver();
  const { shop, storage } = await openShop(() => STORAGES.sqlite(db));
  const fillers = Array.from({ length: others }, (_, at) => productDraft(`Zinc ${at}`));
  await shop.saveProducts([
    productDraft('Bread', { salePrice: 1250 }),
    productDraft('Tea', { codes: [CODE], lowStock: 9000 }),
    ...fillers,
  ]);
  await render(<Gate />, { wrapper: providersOf(shop) });
  await screen.findByText('Tea');
  await wait(100);
  return { db, shop, storage };
}

async function scan(code) {
  for (let keys = 1; keys <= code.length; keys += 1) {
    await fireEvent(box(), 'change', { nativeEvent: { text: code.slice(0, keys), eventCount: keys } });
    await wait(20);
  }
  await fireEvent(box(), 'submitEditing', { nativeEvent: { text: code } });
  await wait(500);
}

/** The focus commands since the last look, and whether a focus raises the keyboard. */
function focusing() {
  const commands = dispatchCommand.mock.calls
    .map(([, name]) => name)
    .filter((name) => /focus|blur/.test(name));
  dispatchCommand.mockClear();
  return [commands.join(), box().props.showSoftInputOnFocus];
}

test('the box holds the focus with the keyboard down, until it is touched', async () => {
  await openTill();
  expect(focusing()).toEqual(['focus', false]);
  const closings = [
    () => press(/^Tea, /).then(() => press('Confirm ₺120.00')),
    () => act(async () => DeviceEventEmitter.emit('keyboardDidHide', {})),
    // A drag dismisses the keyboard, and the native view then reports its blur.
    async () => {
      await act(async () => Keyboard.dismiss());
      await fireEvent(box(), 'blur', {});
    },
    () => press('Cart · 0').then(() => press('Close')),
  ];
  for (const close of closings.reverse()) {
    await fireEvent(box(), 'pressIn');
    expect(focusing()).toEqual([Platform.OS === 'ios' ? '' : 'blur,focus', true]);
    await close();
    await wait(100);
    expect(focusing()).toEqual(['blur,focus', false]);
  }
});

test('the focus comes back from a sheet’s amount', async () => {
  await openTill();
  await press('Open amount');
  await fireEvent(screen.getByLabelText('Amount'), 'focus', { target: { setSelection() {} } });
  await fireEvent(box(), 'blur', {});
  focusing();
  await wait(100);
  expect(focusing()).toEqual(['', false]);
  await press('Close');
  await wait(100);
  expect(focusing()).toEqual([expect.stringMatching(/focus$/), false]);
});

test('an amount that is asked for before the stored cart is back waits for it, and joins it', async () => {
  const { shop } = await openTill();
  await press(/^Tea, /);
  await screen.unmount();
  const stored = await shop.loadCarts();
  let arrive;
  const loadCarts = () => new Promise((resolve) => (arrive = resolve));
  await render(<Gate />, { wrapper: providersOf({ ...shop, loadCarts }) });
  await screen.findByText('Tea');
  await press('Open amount');
  expect(screen.queryByLabelText('Amount')).toBeNull();
  await act(async () => arrive(stored));
  await fireEvent.changeText(screen.getByLabelText('Amount'), '5');
  await press('Add to cart');
  shows('Confirm ₺125.00');
});

test('a button that is pressed in the middle of a scan saves none of its digits', async () => {
  await openTill();
  await press('Open amount');
  const amount = screen.getByLabelText('Amount');
  const key = (text, timeStamp) => fireEvent(amount, 'change', { timeStamp, nativeEvent: { text } });
  await key('20', 1000);
  for (let keys = 1; keys <= CODE.length; keys += 1) {
    const timeStamp = 2000 + 20 * keys;
    await key(`20${CODE.slice(0, keys)}`, timeStamp);
    if (keys === 2) await fireEvent.press(screen.getByRole('button', { name: 'Add to cart' }), { timeStamp });
    await wait(20);
  }
  await fireEvent(amount, 'submitEditing', { timeStamp: 2280, nativeEvent: { text: `20${CODE}` } });
  await wait(500);
  shows('Confirm ₺20.00');
});

test('a scan runs no search, and an unknown one buzzes', async () => {
  const { db } = await openTill();
  const read = jest.spyOn(db, 'all');
  await scan(CODE);
  shows('Confirm ₺120.00');
  expect(notificationAsync).not.toHaveBeenCalled();
  await scan('8690000000029');
  expect(notificationAsync.mock.calls).toEqual([['error']]);
  expect(read.mock.calls.map(([, params]) => params)).toEqual([[CODE], ['8690000000029']]);
});

test('in a purchase, a line’s answer counts once, and so does a scan that is still being looked up', async () => {
  const { storage } = await openTill();
  await fireEvent.press(screen.getByTestId('tab-Stock'));
  await wait(100);
  await press('New purchase');
  await wait(100);
  const goods = screen.getByLabelText('Search or scan a product');
  const scanIn = () => fireEvent(goods, 'submitEditing', { nativeEvent: { text: CODE } });
  await scanIn();
  await wait(100);
  // The second is found, and then the database is busy.
  let release;
  await act(async () => {
    goods.props.onSubmitEditing({ nativeEvent: { text: CODE } });
    void storage.read(() => new Promise((resolve) => (release = resolve)));
  });
  await fireEvent.changeText(screen.getByLabelText('Quantity (piece)'), '10');
  const { onSubmitEditing } = screen.getByLabelText('Quantity (piece)').props;
  await act(async () => [1, 2].forEach(() => onSubmitEditing({ nativeEvent: { text: '10' } })));
  await act(async () => release());
  await wait(100);
  await press('Close');
  shows('Save purchase · ₺990.00');
});

test('while the database is busy, Confirm locks the cart and says so, and a later item joins the next sale', async () => {
  const { shop, storage } = await openTill();
  await press(/^Tea, /);
  let release;
  void storage.read(() => new Promise((resolve) => (release = resolve)));
  await press('Confirm ₺120.00');
  expect(screen.getByRole('button', { name: 'Saving…' })).toBeDisabled();
  await press(/^Bread, /);
  await fireEvent.press(screen.getByRole('radio', { name: 'Card' }));
  expect(screen.getByRole('radio', { name: 'Cash' })).toBeChecked();

  await act(async () => release());
  await wait();
  expect((await shop.listRecords({ kinds: ['sale'] })).items).toMatchObject([
    { total: 12000, method: 'cash' },
  ]);
  expect(screen.getByText('Sale #1 saved. This is a new cart.')).toBeVisible();
  shows('Confirm ₺12.50');
});

test('a tab that is opened while a sale is being saved shows that sale', async () => {
  const { storage } = await openTill();
  await press(/^Bread, /);
  let release;
  void storage.read(() => new Promise((resolve) => (release = resolve)));
  await press('Confirm ₺12.50');
  await fireEvent.press(screen.getByTestId('tab-Stock'));
  await act(async () => release());
  await wait(100);
  shows(/^Bread ₺12.50 9 pieces/);
});

test('Confirm is one commit of at most 18 statements at any depth, and patches the tile and the badge', async () => {
  const { db, shop } = await openTill(160);
  const spies = ['all', 'run', 'exec'].map((name) => jest.spyOn(db, name));
  const statements = () => spies.flatMap((spy) => spy.mock.calls);
  for (let page = 0; page < 4; page += 1)
    await fireEvent(screen.getByTestId('shelf'), 'endReached').then(() => wait());
  expect(statements().some(([, params]) => params.at(-1) === 160)).toBe(true);
  await press(/^Tea, /);
  spies.forEach((spy) => spy.mockClear());
  await press('Confirm ₺120.00');
  await wait(1000);

  const run = statements();
  expect(run.length).toBeLessThanOrEqual(18);
  expect(run.filter(([sql]) => sql === 'COMMIT')).toHaveLength(1);
  for (const [sql, params] of run.filter(([, bound]) => bound)) {
    const plan = await db.all(`EXPLAIN QUERY PLAN ${sql}`, params);
    expect(plan.map(({ detail }) => detail).join()).not.toMatch(/SCAN products\b|products_(en|tr)/);
  }
  shows('Tea, ₺120.00, 9 pieces, Low');
  expect(screen.getByTestId('tab-Stock')).toHaveTextContent(/1$/);
  expect(await shop.loadCarts()).toEqual({ open: null, parked: [] });
});

test('the screen stays awake with a cart, and best sellers rise only after a quiet minute', async () => {
  const { shop } = await openTill();
  const firstTile = async () => (await shop.pickProducts({})).items[0].name;
  expect(activateKeepAwakeAsync).not.toHaveBeenCalled();
  await press(/^Tea, /);
  expect([activateKeepAwakeAsync, deactivateKeepAwake].map(({ mock }) => mock.calls.length)).toEqual([1, 0]);
  await press('Confirm ₺120.00');
  expect(deactivateKeepAwake.mock.calls).toEqual(activateKeepAwakeAsync.mock.calls);

  await press(/^Tea, /);
  await wait(90_000);
  await press('Confirm ₺120.00');
  await wait(59_000);
  expect(await firstTile()).toBe('Bread');
  await wait(2000);
  expect(await firstTile()).toBe('Tea');
});
