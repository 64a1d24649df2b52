import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { type ServerProcess, startServerProcess } from '../support/server-process';

const API_KEY = '0123456789abcdef0123456789abcdef';

let server: ServerProcess;
let app: typeof import('./support/app');

const reports: any[] = [];
let bugsnagStatus = 200;
const bugsnag = createServer(async (request, response) => {
  reports.push(await json(request));
  response.writeHead(bugsnagStatus, { connection: 'close' }).end();
});

// Bugsnag starts as the app is loaded, so the app is loaded once the stand-in has an address.
beforeAll(async () => {
  await once(bugsnag.listen(0, '127.0.0.1'), 'listening');
  server = await startServerProcess();
  process.env.EXPO_PUBLIC_BUGSNAG_API_KEY = API_KEY;
  process.env.EXPO_PUBLIC_BUGSNAG_URL = `http://127.0.0.1:${(bugsnag.address() as AddressInfo).port}`;
  ErrorUtils.setGlobalHandler(() => {});
  app = require('./support/app');
}, 300_000);

afterAll(async () => {
  bugsnag.close();
  await server.stop();
});

beforeEach(() => {
  process.env.EXPO_PUBLIC_API_URL = server.url;
  bugsnagStatus = 200;
  reports.length = 0;
});

afterEach(() => jest.restoreAllMocks());

/** React logs each error that a boundary catches. */
const expectLoggedErrors = () => jest.spyOn(console, 'error').mockImplementation(() => {});

const nextEvent = () => waitFor(() => reports.at(0).events[0]);

describe('crash reports', () => {
  test("a scan error is reported with the user's id, and nothing else of theirs", async () => {
    const user = await server.signIn();
    await app.launchAs(user);
    await app.press('Add position');
    await app.type('Symbol', 'CORNER');
    await screen.findByText(/^Fantasy Corner Shops/);
    await app.type('Shares', '7654300');
    await app.press('Save');
    await app.openPosition('CORNER');
    await app.press('Find cheapest puts');

    const event = await nextEvent();
    expect(reports[0].apiKey).toBe(API_KEY);
    expect(event.exceptions[0].errorMessage).toBe('Scan failed: no_chain');
    expect(event.user).toEqual({ id: user.id });
    const [position] = (await user.get('/positions')).body;
    for (const secret of [user.email, user.token, 'CORNER', '7654300', position.id, server.url]) {
      expect(JSON.stringify(reports)).not.toContain(secret);
    }
  });

  test('an unhandled error is reported without the personal data that it carries', async () => {
    const user = await server.signIn();
    await app.launchAs(user);
    const error = new Error(
      `Lost 7,654,300 WIDGET of ${user.email}\nat ${server.url}/quotes/widget with ${user.token}`,
      { cause: { symbol: 'ROCKET' } },
    );
    ErrorUtils.getGlobalHandler()(error, true);

    const event = await nextEvent();
    expect(event).toMatchObject({ unhandled: true, user: { id: user.id } });
    expect(event.exceptions[0].errorMessage).toMatch(/^Lost # # of \[e-mail\]/);
    expect(event.exceptions[0].stacktrace[0].file).toContain('launch.test');
    for (const secret of [user.email, user.token, 'WIDGET', 'widget', 'ROCKET', '7,654']) {
      expect(JSON.stringify(reports)).not.toContain(secret);
    }
  });

  test('a screen that fails offers to try again, even while Bugsnag refuses reports', async () => {
    expectLoggedErrors();
    bugsnagStatus = 400;
    const user = await server.signIn();
    await user.addPosition();
    await app.launchAs(user);
    await app.waitUntilStored('XYZ');
    const key = `cache.${user.id}`;
    const damaged = (await AsyncStorage.getItem(key))!.replace('"shares":250', '"shares":"many"');
    await app.closeApp();
    await AsyncStorage.setItem(key, damaged);

    await app.launchApp();
    await screen.findByText('Something went wrong');
    expect((await nextEvent()).user).toEqual({ id: user.id });
    await app.press('Try again');
    expect(await screen.findByRole('button', { name: /^XYZ, .* 250 shares/ })).toBeOnTheScreen();
  });
});

describe("the server's address", () => {
  test.each([
    ['', /Set EXPO_PUBLIC_API_URL/],
    ['127.0.0.1:8787', /Set EXPO_PUBLIC_API_URL/],
    ['http://127.0.0.1:8787', /release build needs EXPO_PUBLIC_API_URL to start with https/],
    ['https://127.0.0.1:8787/', 'Send code'],
  ])('"%s" in a release build shows %s', async (address, text) => {
    expectLoggedErrors();
    process.env.EXPO_PUBLIC_API_URL = address;
    jest.replaceProperty(globalThis as any, '__DEV__', false);
    await app.launchApp();
    expect(await screen.findByText(text)).toBeOnTheScreen();
  });
});
