import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { act, render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { pressButton, waitForIdle } from '../../test/interactions';
import { AppearanceProvider } from '../components/AppearanceProvider';
import { DEFAULT_SETTINGS } from '../domain/schemas/settings';
import { DateTimePicker } from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: async () => false },
}));
jest.useFakeTimers();

const isAndroid = Platform.OS === 'android';

function getNativeProps() {
  return (isAndroid ? DateTimePickerAndroid.open : NativeDateTimePicker).mock.lastCall[0];
}

async function renderPicker(mode, value) {
  const callbacks = { onConfirm: jest.fn(), onDismiss: jest.fn() };
  render(
    <AppearanceProvider settings={DEFAULT_SETTINGS}>
      <DateTimePicker mode={mode} title="Start" value={value} {...callbacks} />
    </AppearanceProvider>,
  );
  await waitForIdle();
  return callbacks;
}

it.each([
  ['date', '2027-05-01', new Date(2027, 4, 1, 12)],
  ['time', '02:30', new Date(2024, 0, 15, 2, 30)],
])('opens a %s picker at %s in local time', async (mode, value, expected) => {
  await renderPicker(mode, value);

  expect(getNativeProps().value).toEqual(expected);
});

it.each([
  ['date', '2027-04-06', new Date(2027, 4, 1, 0, 0), '2027-05-01'],
  ['date', '2027-04-06', new Date(2027, 4, 1, 23, 59), '2027-05-01'],
  ['time', '09:00', new Date(2027, 4, 1, 7, 5), '07:05'],
])('confirms the picked local %s', async (mode, initialValue, pickedValue, expected) => {
  const { onConfirm } = await renderPicker(mode, initialValue);

  act(() => getNativeProps().onValueChange({}, pickedValue));
  if (!isAndroid) await pressButton('OK');

  expect(onConfirm.mock.calls).toEqual([[expected]]);
});

it('reports a cancellation', async () => {
  const { onDismiss } = await renderPicker('time', '09:00');

  if (isAndroid) getNativeProps().onDismiss();
  else await pressButton('Cancel');

  expect(onDismiss).toHaveBeenCalledTimes(1);
});
