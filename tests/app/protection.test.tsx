import { screen } from '@testing-library/react-native';
import { addDays, newYorkDate } from '@/common/dates';
import { tradingDayFrom } from '@/common/market-calendar';
import {
  answerAlert,
  launchAs,
  openPosition,
  press,
  server,
  type,
  withServer,
} from './support/app';

withServer();

test('a hedge is entered by hand, protects its position, and is closed and reopened', async () => {
  const user = await server.signIn();
  const { id } = await user.addPosition({ shares: 200 });
  await launchAs(user);
  await openPosition('XYZ');
  await press('Add a hedge I already own');
  await type('Contracts', '2');
  await type('Strike', '85');
  await type('Expiry', tradingDayFrom(addDays(newYorkDate(Date.now()), 90), 1));
  await press('Save hedge');
  await screen.findByText(/^You can sell 200 shares at \$85 until .* \$3,000 \(15%\)\.$/);

  await press(/^2 puts at \$85, Until/);
  await press(/^Close hedge/);
  await type('Received for the puts, in all (optional)', '$410.50');
  await press('Mark as closed');
  await screen.findByText('$410.50');

  await press('Reopen hedge');
  await answerAlert('Reopen');
  await screen.findByRole('button', { name: /^Close hedge/ });
  const hedges = (await user.get(`/positions/${id}/hedges`)).body;
  expect(hedges).toMatchObject([{ closedOn: null, closingAmount: null }]);
});
