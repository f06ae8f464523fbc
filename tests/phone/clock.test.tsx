import { NavigationContainer } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { AppState, Text } from 'react-native';
import { ClockDialog } from '@/app/ClockDialog';
import { Button } from '@/components/atom/Button/Button';
import { SheetHost } from '@/components/organisms/Sheet/SheetHost';
import { useWrite } from '@/src/hooks/data';
import { openShop, productDraft, saleDraft } from '../node/support/shop';
import { providersOf, tap, wait } from './providers';

const LATEST_SALE = new Date(2026, 2, 2, 9);
const NEXT_MORNING = new Date(2026, 2, 3, 10);
const YEAR_AHEAD = new Date(2027, 2, 2, 9);
const YEAR_BEHIND = new Date(2025, 2, 2, 9);

beforeAll(() => jest.useFakeTimers());

function Counter() {
  const sale = useWrite('saveSale');
  const settings = useWrite('saveSettings');
  return (
    <>
      <Button label="Sell" onPress={() => void sale.run(saleDraft(randomUUID(), [['tea', 1000]]))} />
      <Button label="Rename" onPress={() => void settings.run({ shopName: 'Yıldız' })} />
      <Text>{sale.error}</Text>
    </>
  );
}

async function launchAt(time) {
  const { shop, clock } = await openShop();
  function setClock(now) {
    clock.now = now;
    jest.setSystemTime(now);
  }
  setClock(LATEST_SALE);
  await shop.saveProduct(productDraft('tea'));
  await shop.saveSale(saleDraft('first', [['tea', 1000]]));
  setClock(time);
  AppState.addEventListener.mockClear();
  await render(
    <NavigationContainer>
      <SheetHost>
        <Counter />
        <ClockDialog />
      </SheetHost>
    </NavigationContainer>,
    { wrapper: providersOf(shop) },
  );
  await wait();
  const sold = async () => (9000 - (await shop.getProducts(['tea']))[0].quantity) / 1000;
  return { shop, setClock, sold };
}

const isAsking = () => screen.queryByText("Is the phone's date right?") !== null;
const comeBack = () =>
  act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));

async function press(name) {
  await tap(name);
  await wait(1000);
}

test('with a right clock, a sale neither asks nor reads anything about it, the next day too', async () => {
  const { shop, setClock, sold } = await launchAt(LATEST_SALE);
  const checks = jest.spyOn(shop, 'clockDoubt');
  await press('Sell');
  expect(checks).not.toHaveBeenCalled();
  setClock(NEXT_MORNING);
  await comeBack();
  checks.mockClear();
  await press('Sell');
  expect([await sold(), checks.mock.calls.length]).toEqual([2, 0]);
});

test.each([
  ['ahead', YEAR_AHEAD, '2 Mar 2027 09:00'],
  ['behind', YEAR_BEHIND, '2 Mar 2025 09:00'],
])('a clock a year %s is asked about once, before anything is saved', async (_side, time, shown) => {
  const { sold } = await launchAt(time);
  expect(isAsking()).toBe(false);
  await press('Sell');
  expect(screen.getByText(shown)).toBeTruthy();
  expect(await sold()).toBe(0);
  await press('It is right, save');
  await press('Sell');
  expect([isAsking(), await sold()]).toEqual([false, 2]);
});

test.each([YEAR_AHEAD, YEAR_BEHIND])(
  'a jump to %s is asked about, and "wrong" saves nothing',
  async (time) => {
    const { setClock, sold } = await launchAt(LATEST_SALE);
    await press('Sell');
    setClock(time);
    await press('Sell');
    await press('It is wrong');
    expect(screen.getByText(/^Not saved/)).toBeTruthy();
    await press('Sell');
    expect([isAsking(), await sold()]).toEqual([true, 1]);
  },
);

test("setting the clock right in the phone's settings answers the question", async () => {
  const { setClock, sold } = await launchAt(YEAR_AHEAD);
  await press('Sell');
  setClock(YEAR_BEHIND);
  await comeBack();
  expect(await screen.findByText('2 Mar 2025 09:00')).toBeTruthy();
  setClock(NEXT_MORNING);
  await comeBack();
  await wait();
  expect([isAsking(), await sold()]).toEqual([false, 1]);
});

test('a change that carries no date is not asked about', async () => {
  const { shop } = await launchAt(YEAR_AHEAD);
  await press('Rename');
  expect([isAsking(), (await shop.getSettings()).shopName]).toEqual([false, 'Yıldız']);
});

test('a check that fails lets the sale through, and is made again', async () => {
  const { shop, setClock, sold } = await launchAt(LATEST_SALE);
  const checks = jest.spyOn(shop, 'clockDoubt').mockRejectedValueOnce(new Error('disk I/O error'));
  setClock(NEXT_MORNING);
  await press('Sell');
  await press('Sell');
  expect([await sold(), checks.mock.calls.length]).toEqual([2, 2]);
});
