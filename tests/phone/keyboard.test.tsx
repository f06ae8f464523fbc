import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef, useState } from 'react';
import { DeviceEventEmitter, Platform, View } from 'react-native';
import { dispatchCommand } from 'react-native/Libraries/ReactNative/RendererProxy';
import { Input } from '@/components/atom/Input/Input';
import { SearchBox } from '@/components/molecules/SearchBox/SearchBox';
import { KeyboardSpace } from '@/components/ui/KeyboardSpace/KeyboardSpace';
import '@/lib/i18n';

// React Native's own TextInput runs, and its commands to the native view are caught.
jest.unmock('react-native/Libraries/Components/TextInput/TextInput');
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({ dispatchCommand: jest.fn() }));
jest.mock('@/components/ui/Icon/Icon', () => ({ Icon: () => null }));

describe('KeyboardSpace', () => {
  const STAGES = Platform.OS === 'ios' ? ['Will', 'Did'] : ['Did'];
  const keyboard = (change, screenY, stages = STAGES) =>
    act(async () => {
      for (const stage of stages) {
        DeviceEventEmitter.emit(`keyboard${stage}${change}`, { endCoordinates: { screenY } });
      }
    });
  const layOut = (height) =>
    fireEvent(screen.root, 'layout', { persist() {}, nativeEvent: { layout: { y: 0, height } } });

  async function open(height) {
    await render(
      <KeyboardSpace>
        <View />
      </KeyboardSpace>,
    );
    await layOut(height);
  }

  afterEach(() => keyboard('Hide', 800));

  test.each([
    ['a whole screen', 800, 300],
    ['a page above the tab bar', 720, 220],
  ])('pads %s by as much as the keyboard covers', async (_place, height, paddingBottom) => {
    await open(height);
    await keyboard('Show', 500);
    expect(screen.root).toHaveStyle({ paddingBottom });
    await keyboard('Hide', 800);
    expect(screen.root).toHaveStyle({ paddingBottom: 0 });
  });

  test('pads a sheet that opens while the keyboard is already up', async () => {
    await keyboard('Show', 500);
    await open(800);
    expect(screen.root).toHaveStyle({ paddingBottom: 300 });
  });

  test('leaves no gap under a sheet that opens as the keyboard goes', async () => {
    await keyboard('Show', 500);
    await keyboard('Hide', 800, STAGES.slice(0, 1));
    await open(800);
    expect(screen.root).toHaveStyle({ paddingBottom: 0 });
  });

  test('keeps its content when a cross-fading keyboard reports no position', async () => {
    await open(800);
    await keyboard('Show', 0);
    expect(screen.root).toHaveStyle({ paddingBottom: 0 });
  });
});

describe('a text field', () => {
  /** The native view. Both phones ignore a command that was made before the latest key. */
  let view;
  beforeEach(() => {
    view = { text: '', eventCount: 0, selection: null };
    dispatchCommand.mockImplementation((_view, command, [eventCount, text, start, end]) => {
      if (command !== 'setTextAndSelection' || eventCount !== view.eventCount) return;
      view = { ...view, text: text ?? view.text, selection: [start, end] };
    });
  });

  /** The keys of one frame reach JavaScript together, with no render between them. */
  const typeInOneFrame = (keys) =>
    act(async () => {
      const { onChange, onSubmitEditing } = screen.getByLabelText('Search').props;
      for (const key of keys) {
        if (key !== '\n') view = { ...view, text: view.text + key, eventCount: view.eventCount + 1 };
        (key === '\n' ? onSubmitEditing : onChange)({ nativeEvent: view });
      }
    });

  function Search({ onSubmit }) {
    const [text, setText] = useState('');
    return <SearchBox label="Search" value={text} onChangeText={setText} onSubmit={onSubmit} />;
  }

  test('is emptied by each scan and keeps the focus, so that codes do not run together', async () => {
    const scanned = jest.fn();
    await render(<Search onSubmit={scanned} />);
    for (const keys of ['8690', '01\n', '869001\n', '869002\n']) await typeInOneFrame(keys);
    expect(scanned.mock.calls.map(([text]) => text)).toEqual(['869001', '869001', '869002']);
    expect(view.text).toBe('');
    expect(screen.getByLabelText('Search')).toHaveProp('submitBehavior', 'submit');
  });

  test('is emptied when its screen resets the search', async () => {
    const box = (value) => <SearchBox label="Search" value={value} onChangeText={() => {}} />;
    await render(box(''));
    await typeInOneFrame('tea');
    await screen.rerender(box('tea'));
    expect(view.text).toBe('tea');
    await screen.rerender(box(''));
    expect(view.text).toBe('');
  });

  test('selects its amount on taking the focus, so that typing replaces it', async () => {
    const input = createRef();
    await render(<Input ref={input} label="Amount" value="120.50" autoFocus selectTextOnFocus />);
    await fireEvent(screen.getByLabelText('Amount'), 'focus', { target: input.current });
    expect(view.selection).toEqual([0, 6]);
  });
});
