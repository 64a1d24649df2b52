import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import config from '@/app.config';
import { PHONE_LINK_PREFIX, positionLinks } from '@/common/addresses';
import { startSession } from '@/src/context/session-store';
import type { ApiUser } from '../support/api-user';
import {
  answerAlert,
  goOffline,
  goOnline,
  launchApp,
  launchAs,
  press,
  server,
  type,
  withServer,
} from './support/app';

withServer();

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

let user: ApiUser;
let positionId: string;
let link: string;
beforeEach(async () => {
  user = await server.signIn();
  positionId = (await user.addPosition()).id;
  link = positionLinks(server.url, positionId).phone;
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
  linkListeners.clear();
  jest.mocked(Linking.addEventListener).mockImplementation((_, listener): any => {
    linkListeners.add(listener);
    return { remove: () => linkListeners.delete(listener) };
  });
});

const linkListeners = new Set<(event: { url: string }) => void>();
const tapLink = (url: string) =>
  act(async () => linkListeners.forEach((listener) => listener({ url })));

async function launchBy(url: string, token: string | null = user.token) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
  if (token) startSession({ token, user: user.user });
  await launchApp();
}

async function signIn() {
  await type('E-mail address', user.email);
  await press('Send code');
  await type('Code', await server.nextCode(user.email));
  await press('Sign in');
}

const findPositionDetail = () => screen.findByRole('button', { name: 'Find cheapest puts' });
const storedScans = async () => (await user.get(`/positions/${positionId}/scans`)).body;

test("a position's link has the scheme that the app registers", () => {
  expect(PHONE_LINK_PREFIX).toBe(`${config.scheme}://`);
  expect(positionLinks('https://hedge.example.com/', UNKNOWN_ID)).toEqual({
    web: `https://hedge.example.com/app/positions/${UNKNOWN_ID}`,
    phone: `hedgefinder://app/positions/${UNKNOWN_ID}`,
  });
});

test('a link that launches the app outlasts Sign-in, but not a sign-out', async () => {
  await launchBy(link, null);
  await signIn();
  await findPositionDetail();

  await tapLink('hedgefinder://app/account');
  await press('Sign out');
  await signIn();
  await screen.findByRole('button', { name: /^XYZ, / });
});

test('a link outlasts a sign-in that turns out to have ended', async () => {
  await launchBy(link, 'ended-long-ago');
  await signIn();
  await findPositionDetail();
});

test('a link that is tapped while Sign-in is open leads on to its position', async () => {
  await launchApp();
  await screen.findByLabelText('E-mail address');
  await tapLink(link);
  await signIn();
  await findPositionDetail();
});

test('a link finds a position that the list on the device lacks', async () => {
  await launchAs(user);
  await screen.findByRole('button', { name: /^XYZ, / });
  const { id } = await user.addPosition({ symbol: 'WIDGET', shares: 700 });
  await tapLink(positionLinks(server.url, id).phone);
  expect(screen.queryByText('Position not found')).toBeNull();
  await screen.findByText('700');

  await tapLink(positionLinks(server.url, UNKNOWN_ID).phone);
  await screen.findByText('Position not found');
});

test('offline, a position that is not on the device is not called deleted', async () => {
  await goOffline();
  await launchBy(link);
  await screen.findByText('The position could not be loaded');
  await goOnline();
  await findPositionDetail();
});

test('a link asks before it takes the place of typed text', async () => {
  await launchAs(user);
  await press('Add position');
  await type('Symbol', 'WIDGET');
  await tapLink(link);
  await answerAlert('Discard');
  await findPositionDetail();
});

test('a link loads a scan that lies beyond the pages on the device', async () => {
  const scan = () => user.post('/scans', { positionId, kind: 'put' });
  const { id } = (await scan()).body;
  for (let later = 0; later < 20; later++) await scan();
  await launchBy(`${link}/scans/${id}`);
  await screen.findByText(/^Buy 2 contracts of the put/);
});

test('no link runs a scan', async () => {
  await launchBy(`${link}/scans/${UNKNOWN_ID}?request=put&kind=put`);
  await screen.findByText('Scan not found');
  await press('Back to the position');
  await findPositionDetail();
  expect(await storedScans()).toEqual([]);
});

test.each(['app/nowhere', 'app/positions/..%2Faccount', 'app/plans/gold', 'app/positions/%E0'])(
  'the link to %s opens Positions',
  async (path) => {
    await launchBy(PHONE_LINK_PREFIX + path);
    await screen.findByRole('button', { name: /^XYZ, / });
  },
);
