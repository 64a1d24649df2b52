import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  act,
  cleanupAsync,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { Alert } from 'react-native';
import App from '@/App';
import { restoreSession, startSession, useSession } from '@/src/context/session-store';
import type { ApiUser } from '@/tests/support/api-user';
import { type ServerProcess, startServerProcess } from '@/tests/support/server-process';
import { setConnected } from './phone';

export let server: ServerProcess;

/** Runs a real server, with these settings, for the tests of a file or a `describe`. */
export function withServer(env: Record<string, string> = {}) {
  beforeAll(async () => {
    server = await startServerProcess({ env });
    process.env.EXPO_PUBLIC_API_URL = server.url;
  });
  afterAll(() => server.stop());
}

/** Closing a real app also ends a write of the cache that was waiting its turn. */
export async function closeApp() {
  await cleanupAsync();
  useSession.setState({ session: null });
}

/** A cold start: the app has only what the keychain and AsyncStorage hold. */
export async function launchApp() {
  await closeApp();
  await restoreSession();
  render(<App />);
}

/** Starts the app on Positions, as a user from `server.signIn()`. */
export async function launchAs({ token, user }: Pick<ApiUser, 'token' | 'user'>) {
  await closeApp();
  startSession({ token, user });
  await launchApp();
  await screen.findByRole('button', { name: 'Add position' });
}

/** Waits for a button, a row or a tab with this accessible name, and presses it. */
export const press = async (name: string | RegExp) =>
  fireEvent.press(await screen.findByRole(/^(button|tab)$/, { name, disabled: false }));

export const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

export const openPosition = (symbol: string) => press(new RegExp(`^${symbol}, `));

/** From Positions, through the form. */
export async function addPosition(symbol: string, shares: string) {
  await press('Add position');
  await type('Symbol', symbol);
  await type('Shares', shares);
  await press('Save');
}

/** Waits for the system's alert, presses one of its buttons, and returns what it said. */
export async function answerAlert(label: string) {
  const alert = jest.mocked(Alert.alert);
  await waitFor(() => expect(alert).toHaveBeenCalled());
  const [title, message, buttons] = alert.mock.lastCall!;
  alert.mockClear();
  await act(async () => buttons!.find(({ text }) => text === label)!.onPress!());
  return { title, message };
}

export const goOffline = () => act(async () => setConnected(false));
export const goOnline = () => act(async () => setConnected(true));

/** Everything in AsyncStorage, as one text. */
export const storedText = async () =>
  (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).flat().join('\n');

/** The cache is written up to a second after a change. */
export const waitUntilStored = (text: string) =>
  waitFor(async () => expect(await storedText()).toContain(text));
