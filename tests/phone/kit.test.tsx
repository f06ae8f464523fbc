import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo, TextInput } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { create } from 'zustand';
import { ToastHost } from '@/app/ToastHost';
import { Button } from '@/components/atom/Button/Button';
import { ChipRow } from '@/components/molecules/ChipRow/ChipRow';
import { Field } from '@/components/molecules/Field/Field';
import { Notice } from '@/components/molecules/Notice/Notice';
import { EndlessList } from '@/components/organisms/EndlessList/EndlessList';
import { Sheet } from '@/components/organisms/Sheet/Sheet';
import { SheetHost } from '@/components/organisms/Sheet/SheetHost';
import { Page } from '@/components/templates/Page/Page';
import { RowKeyContext } from '@/components/ui/Tap/Tap';
import { Text } from '@/components/ui/Text/Text';
import { dismissToast, toast } from '@/src/store/toast';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

const wrapper = ({ children }) => (
  <GestureHandlerRootView>
    <ToastHost>
      <SheetHost>{children}</SheetHost>
    </ToastHost>
  </GestureHandlerRootView>
);
const show = (element) => render(element, { wrapper });
const wait = (ms) => act(async () => jest.advanceTimersByTime(ms));
const spoken = () => AccessibilityInfo.announceForAccessibility.mock.calls.flat();

beforeAll(() => jest.useFakeTimers());
beforeEach(() => {
  dismissToast();
  jest.clearAllMocks();
  jest.advanceTimersByTime(1000);
});

describe('a second touch', () => {
  const onPress = jest.fn();
  const control = (label, row = 'tea') => (
    <RowKeyContext value={row}>
      <Button label={label} onPress={onPress} />
    </RowKeyContext>
  );
  const touch = (pageX = 100) =>
    fireEvent.press(screen.getByRole('button'), {
      nativeEvent: { changedTouches: [{ pageX, pageY: 500, timestamp: performance.now() }] },
    });

  test.each([
    ['counts on the same control', control('Void'), 200, 100, 2],
    ['does not count on a button that became another', control('Yes'), 200, 110, 1],
    ['does not count on a recycled row', control('Void', 'bread'), 200, 100, 1],
    ['counts after a pause', control('Yes'), 450, 100, 2],
    ['counts a button’s width away', control('Yes'), 200, 148, 2],
  ])('%s', async (_case, next, pause, x, presses) => {
    await show(control('Void'));
    await touch();
    await screen.rerender(next);
    await wait(pause);
    await touch(x);
    expect(onPress).toHaveBeenCalledTimes(presses);
  });

  test('does not count on a button whose save has ended meanwhile', async () => {
    const save = (busy) => <Button label="Save" busy={busy} onPress={onPress} />;
    await show(save(false));
    await touch();
    await screen.rerender(save(true));
    await screen.rerender(save(false));
    await wait(200);
    await touch();
    expect(onPress).toHaveBeenCalledTimes(1);
  });

  test('by TalkBack or VoiceOver always counts', async () => {
    await show(control('Void'));
    await touch();
    await screen.rerender(control('Yes'));
    await fireEvent(screen.getByRole('button'), 'click', { nativeEvent: {} });
    await fireEvent(screen.getByRole('button'), 'accessibilityTap');
    expect(onPress).toHaveBeenCalledTimes(3);
  });
});

test('errors, results and toasts are announced once, and quiet notices never', async () => {
  const page = (error) => (
    <Page title="Payment">
      <Notice quiet tone="amber" text="No backup yet" />
      <Notice tone="green" text="Counted" />
      <Field label="Amount" error={error} />
    </Page>
  );
  await show(page());
  await screen.rerender(page('Fill this in'));
  await act(async () => toast('Saved'));
  expect(spoken()).toEqual(['Counted', 'Fill this in', 'Saved']);
});

test('a toast is drawn once, in front, and lapses with time or with its reason', async () => {
  const store = create(() => ({ cart: 1, lines: 0 }));
  const undo = {
    label: 'Undo',
    onPress() {},
    onlyWhile: { store, holds: () => store.getState().cart === 1 },
  };
  const toasts = () => screen.queryAllByTestId('toast', { includeHiddenElements: true });
  await show(
    <Page title="Sell">
      <Sheet visible title="Cart" onClose={() => {}} />
    </Page>,
  );
  await act(async () => toast('Removed', undo));
  await act(async () => store.setState({ lines: 1 }));
  expect(toasts()).toHaveLength(1);
  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  await act(async () => store.setState({ cart: 2 }));
  expect(toasts()).toHaveLength(0);
  await act(async () => toast('Saved'));
  await wait(3000);
  expect(toasts()).toHaveLength(0);
});

describe('an amount', () => {
  const focused = () => TextInput.prototype.focus.mock.contexts.map((input) => input.props['aria-label']);
  const sheet = (name) => (
    <Sheet visible title="Payment" onClose={() => {}}>
      <Field numeric label="Amount" />
      <Field numeric label="Days" />
      <Field label="Name" {...name} />
    </Sheet>
  );

  test('takes the focus when its sheet opens, and has a Return key', async () => {
    await show(sheet());
    expect(focused()).toEqual(['Amount']);
    expect(screen.getByLabelText('Amount')).toHaveProp('enterKeyHint', 'done');
  });

  test('leaves the focus to a field that asks for it', async () => {
    await show(sheet({ autoFocus: true }));
    expect(focused()).toEqual([]);
  });

  test('keeps its number and the focus through a scan, however late its keys are handled', async () => {
    TextInput.prototype.setSelection = jest.fn();
    const [onScan, onSubmit] = [jest.fn(), jest.fn()];
    function Amount() {
      const [text, setText] = useState('12');
      return (
        <Field
          numeric
          label="Amount"
          value={text}
          onChangeText={setText}
          onScan={onScan}
          onSubmitEditing={onSubmit}
        />
      );
    }
    await show(<Amount />);
    const input = screen.getByLabelText('Amount');
    async function enter(keys, gap) {
      const timed = (count) => ({ timeStamp: count * gap, nativeEvent: { text: keys.slice(0, count) } });
      for (let count = 1; count <= keys.length; count += 1) {
        await fireEvent(input, 'change', timed(count));
        await fireEvent.changeText(input, keys.slice(0, count));
        await wait(400);
      }
      await fireEvent(input, 'submitEditing', timed(keys.length + 1));
    }

    await enter('86900017', 5);
    expect(input).toHaveDisplayValue('12');
    expect(TextInput.prototype.setSelection).toHaveBeenLastCalledWith(0, 2);
    expect(TextInput.prototype.blur).not.toHaveBeenCalled();
    expect(spoken()).toEqual(['That was a barcode. Nothing here has changed.']);
    expect(onSubmit).not.toHaveBeenCalled();

    await enter('86900017', 200);
    expect(input).toHaveDisplayValue('86900017');
    expect(onSubmit).not.toHaveBeenCalled();
    await enter('8690001', 200);
    expect(onSubmit).toHaveBeenCalledTimes(1);
    expect(onScan.mock.calls).toEqual([['86900017']]);
  });

  test('is drawn smaller before it would break, while a title wraps', async () => {
    await show(
      <>
        <Text variant="figure">−₺1.250.000,00</Text>
        <Text variant="figure">Void ₺120.00?</Text>
      </>,
    );
    expect(screen.getByText(/^−/).props).toMatchObject({ numberOfLines: 1, adjustsFontSizeToFit: true });
    expect(screen.getByText(/^Void/)).not.toHaveProp('numberOfLines');
  });
});

test('a press that waited for the keys to end does not land on the item that has taken its row', async () => {
  const chosen = jest.fn();
  const page = (item) => (
    <>
      <Field numeric label="Amount" value="" onChangeText={() => {}} />
      <RowKeyContext value={item}>
        <Button label="Choose" onPress={() => chosen(item)} />
      </RowKeyContext>
    </>
  );
  await show(page('tea'));
  for (const next of ['tea', 'milk']) {
    const timeStamp = 9000;
    await fireEvent(screen.getByLabelText('Amount'), 'change', { timeStamp, nativeEvent: { text: '8' } });
    await fireEvent.press(screen.getByText('Choose'), { timeStamp });
    await screen.rerender(page(next));
    await wait(500);
  }
  expect(chosen.mock.calls).toEqual([['tea']]);
});

const rowWith = (length) => (
  <ChipRow>
    {Array.from({ length }, (_, at) => (
      <Text key={at}>Chip {at}</Text>
    ))}
  </ChipRow>
);
const rowOf = (chip) => screen.getByText(chip).parent.parent;

async function measure(chip, contentWidth) {
  await fireEvent(rowOf(chip).parent, 'layout', { nativeEvent: { layout: { width: 328 } } });
  await fireEvent(rowOf(chip), 'contentSizeChange', contentWidth, 48);
}

test('a sideways row points to the chips that are out of sight', async () => {
  const arrow = () => screen.queryByTestId(/^more-/)?.props.testID;
  await show(
    <ChipRow>
      <Text>Drinks</Text>
    </ChipRow>,
  );
  await measure('Drinks', 328);
  expect(arrow()).toBeUndefined();
  await measure('Drinks', 500);
  expect(arrow()).toBe('more-right');
  await fireEvent.scroll(rowOf('Drinks'), { nativeEvent: { contentOffset: { x: 193, y: 0 } } });
  expect(arrow()).toBe('more-left');
});

test.each([
  [
    'is scrolled',
    () => fireEvent.scroll(rowOf('Chip 0'), { nativeEvent: { contentOffset: { x: 9, y: 0 } } }),
  ],
  ['has room for more', () => measure('Chip 0', 300)],
])('a sideways row draws all of its chips once it %s', async (_, event) => {
  await show(rowWith(40));
  await measure('Chip 0', 500);
  expect(screen.getAllByText(/^Chip/)).toHaveLength(6);
  await event();
  expect(screen.getAllByText(/^Chip/)).toHaveLength(40);
});

test('a chip that joins a row with room is drawn', async () => {
  await show(rowWith(6));
  await measure('Chip 0', 200);
  await screen.rerender(rowWith(7));
  expect(screen.getAllByText(/^Chip/)).toHaveLength(7);
});

test('a list outlives a row’s size that is reported after the row has gone', async () => {
  const list = (items) => (
    <EndlessList list={{ items }} keyExtractor={String} renderItem={({ item }) => <Text>{item}</Text>} />
  );
  await show(list(['Tea', 'Bread', 'Milk']));
  const { onLayout } = screen.getByText('Milk').parent.props;
  await screen.rerender(list(['Milk']));
  await act(() =>
    expect(() => onLayout({ nativeEvent: { layout: { width: 100, height: 100 } } })).not.toThrow(),
  );
});
