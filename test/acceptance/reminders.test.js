import { act, screen } from '@testing-library/react-native';
import { createFakeNotifier } from '../../dev/notifier.fake';
import { buildBackup, buildShift, generateTestId } from '../builders';
import {
  enterForeground,
  fillField,
  getButton,
  openTab,
  pressButton,
  waitForIdle,
} from '../interactions';
import { renderApp } from '../renderApp';
import { listStoredShifts } from '../testAdapters';

const shift = buildShift({ date: '2027-04-10' });

describe('acceptance check 11: a shift saves without notification permission', () => {
  it('stores the shift and shows the prompt in Settings', async () => {
    const app = await renderApp({
      adapters: { notifier: createFakeNotifier({ permission: 'denied' }) },
    });

    await pressButton('Add shift');
    await pressButton('Save');
    await openTab('Settings');

    expect(await listStoredShifts(app)).toHaveLength(1);
    expect(screen.getAllByText('Enable in system settings')).toHaveLength(2);
  });
});

describe('the pending set', () => {
  async function saveFirstShift() {
    const { notifier } = await renderApp({ now: '2027-04-06 06:00' });
    await pressButton('Add shift');
    await pressButton('Save');
    return notifier;
  }

  it('gains a saved shift and its payday', async () => {
    expect((await saveFirstShift()).items).toHaveLength(2);
  });

  it('is emptied by Undo', async () => {
    const notifier = await saveFirstShift();

    await pressButton('Undo');

    expect(notifier.items).toEqual([]);
  });

  it('is filled by a restore', async () => {
    const { notifier, fileStorage } = await renderApp({ isFreshInstall: true });
    fileStorage.pickedText = JSON.stringify(
      buildBackup({ shifts: [shift], settings: { locale: 'ja' } }),
    );

    await pressButton('Restore from a backup');
    await pressButton('Restore');

    expect(notifier.items[0].title).toBe('Hospitalのシフト');
  });

  it('is scheduled on a return with the permission granted', async () => {
    const { notifier } = await renderApp({
      shifts: [shift],
      adapters: { notifier: createFakeNotifier({ permission: 'denied' }) },
    });

    notifier.permission = 'granted';
    await enterForeground();

    expect(notifier.items).toHaveLength(2);
  });
});

describe('a pressed reminder', () => {
  async function pressReminder(notifier, target) {
    await act(() => notifier.emitPress(target));
    await waitForIdle();
  }

  it('opens its shift from a cold start', async () => {
    const notifier = Object.assign(createFakeNotifier(), { initialTarget: { shiftId: shift.id } });

    await renderApp({ shifts: [shift], adapters: { notifier } });

    expect(getButton('Date')).toHaveAccessibilityValue({ text: 'Sat, Apr 10' });
  });

  it('opens its payday', async () => {
    const { notifier } = await renderApp({ shifts: [shift] });

    await pressReminder(notifier, { paymentDate: '2027-05-25' });

    expect(screen.getByText('Tue, May 25')).toBeOnTheScreen();
  });

  it('opens Home when its shift no longer exists', async () => {
    const { notifier } = await renderApp();
    await openTab('Summary');
    await pressButton('Year');

    await pressReminder(notifier, { shiftId: generateTestId() });

    expect(screen.getByText('No upcoming shifts')).toBeOnTheScreen();
  });

  it('keeps the input of an open editor', async () => {
    const { notifier } = await renderApp({ shifts: [shift] });
    await pressButton('Add shift');
    await fillField('Break', '25');

    await pressReminder(notifier, { shiftId: shift.id });
    await pressButton('Back');

    expect(screen.getByLabelText('Break')).toHaveDisplayValue('25');
  });
});
