import { screen } from '@testing-library/react-native';
import { getButton, pressButton } from '../../../test/interactions';
import { renderApp, restartApp } from '../../../test/renderApp';

it('opens the same data on Retry after a failure to open', async () => {
  const app = await renderApp();
  jest.spyOn(app, 'openDatabase').mockRejectedValueOnce(new Error('SQLITE_CANTOPEN'));
  await restartApp(app);

  await pressButton('Retry');

  expect(getButton(/Next payday/)).toHaveTextContent(/Hospital/);
});

it('asks for an update when the database is from a newer version', async () => {
  const app = await renderApp();
  await app.connection.execAsync('PRAGMA user_version = 99');

  await restartApp(app);

  expect(screen.getByText(/Update the app to open it/)).toBeOnTheScreen();
});
