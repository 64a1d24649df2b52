import { fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import {
  goOffline,
  launchApp,
  launchAs,
  press,
  server,
  waitUntilStored,
  withServer,
} from './support/app';

withServer();

it('plans, copies and records the ticked order, and keeps the plan for offline', async () => {
  const user = await server.signIn();
  const xyz = await user.addPosition({ shares: 200, account: 'Roth IRA' });
  const widget = await user.addPosition({ symbol: 'WIDGET', shares: 300 });
  await launchAs(user);
  await press('Protect everything');
  fireEvent.press(await screen.findByRole('radio', { name: '3 months' }));
  await press('Find cheapest plan');
  fireEvent.press(await screen.findByRole('radio', { name: /Each on its own/ }));

  await press('Copy orders');
  expect(setStringAsync).toHaveBeenLastCalledWith(
    expect.stringMatching(
      /^Roth IRA:\nBuy to open 2 XYZ .*\n\nOther positions:\nBuy to open 3 WIDGET /,
    ),
  );

  fireEvent.press(screen.getByRole('checkbox', { name: /200 XYZ/ }));
  await press('I bought these');
  await screen.findByText(/You have recorded 1 of the 2 orders/);
  const hedgesOf = async ({ id }) => (await user.get(`/positions/${id}/hedges`)).body;
  expect(await hedgesOf(xyz)).toMatchObject([{ legs: [{ contracts: 2 }] }]);
  expect(await hedgesOf(widget)).toEqual([]);

  await waitUntilStored(`"each":["${xyz.id}"]`);
  await goOffline();
  await launchApp();
  await press('Protect everything');
  await press(/^Your last plan, 3 months, 20% limit/);
  await screen.findByText('Recorded');
});
