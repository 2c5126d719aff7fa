// Where the two systems and their libraries behave unlike a browser.
import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { useState } from 'react';
import {
  BackHandler,
  DeviceEventEmitter,
  PermissionsAndroid,
  Platform,
  TextInput,
} from 'react-native';
import ActionSheet from '../../src/components/ActionSheet.js';
import Button from '../../src/components/Button.js';
import Dropdown from '../../src/components/Dropdown.js';
import MapPanel from '../../src/components/map/MapPanel.js';
import { showNotice } from '../../src/components/notices.js';
import Page from '../../src/components/Page.js';
import Sheet from '../../src/components/Sheet.js';
import Toasts from '../../src/components/Toasts.js';
import { t } from '../../src/i18n/i18n.js';
import watchConnection from '../../src/platform/connection.js';
import { pickFile } from '../../src/platform/documents.js';
import tokenStore from '../../src/platform/keychain.js';
import { followLocation, locationState, requestLocation } from '../../src/services/location.js';
import { setAppState } from './standIns/appState.js';
import { offerFile } from './standIns/documentPicker.js';
import { denyLocation, isWatching, loseFix, setFix } from './standIns/geolocation.js';
import { loseKey } from './standIns/keychain.js';
import { setConnected } from './standIns/netinfo.js';

const [HERE, THERE] = [
  [-93.6, 42],
  [-93.5, 42],
];
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

describe('location', () => {
  const onAndroid = (...granted) => {
    const allowed = (permission) => granted.some((kind) => permission.includes(kind));
    jest.spyOn(PermissionsAndroid, 'check').mockImplementation(async (name) => allowed(name));
    jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({});
    return { granted, restore: jest.replaceProperty(Platform, 'OS', 'android').restore };
  };
  let android;
  afterEach(() => android?.restore());

  test('a fix is dropped while the phone is in a pocket, and an old one is not taken', async () => {
    setFix(HERE);
    const stop = followLocation(() => {}, true);
    await waitFor(() => expect(locationState().fix.position).toEqual(HERE));
    setAppState('background');
    expect([isWatching(), locationState().fix]).toEqual([false, null]);
    loseFix();
    setAppState('active');
    const found = requestLocation();
    setFix(HERE, 4, 3_600_000);
    loseFix();
    setFix(THERE);
    expect((await found).position).toEqual(THERE);
    stop();
  });

  test('iOS: a refusal is known each time, and ends once Settings allows it', async () => {
    denyLocation();
    expect([await requestLocation(), locationState().status]).toEqual([null, 'denied']);
    setFix(HERE);
    expect((await requestLocation()).position).toEqual(HERE);
  });

  test('Android: a refusal ends on return from Settings, even with approximate location', async () => {
    android = onAndroid();
    setFix(HERE, 2000);
    const stop = followLocation(() => {}, true);
    await waitFor(() => expect(locationState().status).toBe('denied'));
    setAppState('background');
    android.granted.push('COARSE');
    setAppState('active');
    await waitFor(() => expect(locationState().fix.accuracyM).toBe(2000));
    expect(PermissionsAndroid.requestMultiple).toHaveBeenCalledTimes(1);
    stop();
  });
});

describe('sheets', () => {
  const Menu = ({ onChoose }) => {
    const [open, setOpen] = useState('menu');
    const actions = [
      { title: 'Next', onPress: () => setOpen('next') },
      { title: 'Choose', onPress: onChoose },
    ];
    return (
      <>
        <Toasts />
        {open === 'menu' && <ActionSheet title='Menu' {...{ actions }} onClose={() => setOpen()} />}
        {open === 'next' && <Sheet title='Second' onClose={() => setOpen()} />}
      </>
    );
  };

  test('a sheet or a file picker waits until the menu that chose it has gone', async () => {
    render(<Menu />);
    await press('Next');
    await screen.findByText('Second');
    screen.unmount();

    let picking;
    const choose = () => {
      picking = pickFile();
    };
    offerFile('a/b #1 100%.kml', 'Peña');
    render(<Menu onChoose={choose} />);
    await press('Choose');
    expect(String(Buffer.from(await (await picking).readBytes()))).toBe('Peña');
  });

  test('a toast shows above a sheet, and outlives it', async () => {
    render(<Menu />);
    const sheet = await screen.findByLabelText('Menu');
    act(() => showNotice('Saved'));
    expect(within(sheet).getByText('Saved')).toBeTruthy();
    await press(t('close'));
    expect(screen.getByText('Saved')).toBeTruthy();
  });
});

describe('the keyboard', () => {
  const keyboard = (event, screenY) =>
    act(() => DeviceEventEmitter.emit(event, { endCoordinates: { screenY, width: 750 } }));
  const layOut = (view, height) =>
    fireEvent(view, 'layout', { nativeEvent: { layout: { height } } });
  afterEach(() => keyboard('keyboardDidHide'));

  test('a sheet clears one that was already open, and sideways gives up its footer', async () => {
    keyboard('keyboardDidShow', 400);
    render(<Sheet title='Name' footer={<Button label='Save' />} />);
    const sheet = await screen.findByTestId('sheet');
    layOut(sheet, 700);
    expect(sheet).toHaveStyle({ paddingBottom: 300 });
    expect(screen.getByText('Save')).toBeVisible();
    keyboard('keyboardWillShow', 180);
    expect(screen.queryByText('Save')).toBeNull();
  });

  test('a page scrolls to an input that it would cover', () => {
    const scrollRef = { current: null };
    const input = { measureLayout: (parent, done) => done(0, 600, 300, 100) };
    const focus = jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input);
    render(<Page title='Form' scrollRef={scrollRef} />);
    scrollRef.current.props.onLayout({ nativeEvent: { layout: { height: 300 } } });
    expect(scrollRef.current.scrollTo).toHaveBeenCalledWith({ y: 432 });
    focus.mockRestore();
  });
});

test("iOS's wheel changes a setting only once it is put away", async () => {
  const onChange = jest.fn();
  const options = ['device', 'en', 'es'].map((value) => ({ value, label: value }));
  render(<Dropdown label='Language' value='device' {...{ options, onChange }} />);
  fireEvent.press(screen.getByLabelText('Language'));
  for (const at of [1, 2])
    fireEvent(screen.getByTestId('ios_picker'), 'valueChange', options[at].value, at);
  fireEvent.press(screen.getByText('Done'));
  await waitFor(() => expect(onChange.mock.calls).toEqual([['es']]));
});

test('a signal that came back in the background is noticed on return', () => {
  const onChange = jest.fn();
  setConnected(false);
  const stop = watchConnection(onChange);
  setConnected(true, { unheard: true });
  setAppState('active');
  stop();
  expect(onChange.mock.calls).toEqual([[false], [true]]);
});

test("Android's Back closes the map's panel, and is the system's again after", () => {
  const system = jest.replaceProperty(Platform, 'OS', 'android');
  const [onClose, remove] = [jest.fn(), jest.fn()];
  const listen = jest.spyOn(BackHandler, 'addEventListener').mockReturnValue({ remove });
  render(<MapPanel title='North' onClose={onClose} />);
  expect(listen.mock.lastCall[1]()).toBe(true);
  expect(onClose).toHaveBeenCalled();
  screen.rerender(<MapPanel open={false} onClose={onClose} />);
  expect(remove).toHaveBeenCalled();
  listen.mockRestore();
  system.restore();
});

test('a token that a new phone cannot decrypt counts as none', async () => {
  await tokenStore.write('secret');
  loseKey();
  expect(await tokenStore.read()).toBeUndefined();
});
