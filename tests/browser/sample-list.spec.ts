import { newSubscriber } from '../support/top-names';
import { expect } from './support/app';
import { stubTest as test } from './support/hedging';

test('on saved prices, the sample list says that its companies cannot be hedged', async ({
  app,
  server,
}) => {
  await app.open(await newSubscriber(server));
  await app.openTab('Top Names');
  await expect(app.text('They cannot be hedged here')).toBeVisible();

  await app.press(/^Rank \d+, WIDGET/);
  await expect(app.text('Symbol not found')).toBeVisible();
  await expect(app.text('only the symbols that it has saved prices for')).toBeVisible();
});
