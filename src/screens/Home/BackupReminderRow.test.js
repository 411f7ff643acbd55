import { screen } from '@testing-library/react-native';
import { enterForeground, pressButton, queryButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

describe('Home’s backup reminder', () => {
  async function changeDataAndReturnOn(dateTime) {
    const { clock } = await renderApp();
    await pressButton('Add shift');
    await pressButton('Save');
    clock.setDateTime(dateTime);
    await enterForeground();
  }

  it('is absent 29 days after a change', async () => {
    await changeDataAndReturnOn('2027-05-05 12:00');

    expect(screen.getByText('Wednesday, May 5')).toBeOnTheScreen();
    expect(queryButton('Save a backup')).toBeNull();
  });

  it.each(['Save a backup', 'Remind me in 30 days'])(
    'is removed by "%s" after 30 days',
    async (label) => {
      await changeDataAndReturnOn('2027-05-06 12:00');

      await pressButton(label);

      expect(queryButton('Save a backup')).toBeNull();
    },
  );
});
