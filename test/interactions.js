// User actions for tests that render the app. Each resolves once the screen has updated.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

// One round per dependent step: validate, write, reload, navigate, load, render.
const UPDATE_ROUND_COUNT = 6;
const UPDATE_ROUND_MS = 150;

export function advanceTimers(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

// A string outside Text crashes a phone, but not the test renderer or a browser.
function assertNoBareText({ type, children }) {
  if (type === 'Text') return;
  for (const child of children ?? []) {
    if (typeof child === 'string') throw new Error(`"${child}" is a child of ${type}, not of Text`);
    assertNoBareText(child);
  }
}

/** Runs pending queries, renders and screen transitions. */
export async function waitForIdle() {
  for (let round = 0; round < UPDATE_ROUND_COUNT; round += 1) await advanceTimers(UPDATE_ROUND_MS);
  assertNoBareText({ type: 'root', children: [screen.toJSON() ?? []].flat() });
}

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export function queryButton(name) {
  return screen.queryByRole('button', { name });
}

export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await waitForIdle();
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function openTab(name) {
  // The tab bar follows the screen, which can have a control with the same label.
  fireEvent.press(screen.getAllByLabelText(name).at(-1));
  await waitForIdle();
}

export async function longPressButton(name) {
  fireEvent(getButton(name), 'longPress');
  await waitForIdle();
}

export async function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await waitForIdle();
}

export async function selectOption(fieldLabel, optionLabel) {
  await pressButton(fieldLabel);
  await pressControl('radio', optionLabel);
}

/** Enters a date or time in the open picker stand-in. */
export async function confirmPicker(value) {
  fireEvent(screen.getByLabelText(/^(date|time) picker$/), 'change', { target: { value } });
  await pressButton('OK');
}

export async function pickValue(fieldLabel, value) {
  await pressButton(fieldLabel);
  await confirmPicker(value);
}

/** Emits the native event of a return to the foreground. */
export async function enterForeground() {
  act(() => DeviceEventEmitter.emit('appStateDidChange', 'active'));
  await waitForIdle();
}

export async function pressAndroidBackButton() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await waitForIdle();
}

export async function openExportScreen() {
  await openTab('Summary');
  await pressButton('Export');
}
