import './native';
import { copyFileSync, mkdirSync } from 'node:fs';
import { randomUUID } from 'node:crypto';
import { basename, join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { pathToFileURL } from 'node:url';
import { runInThisContext } from 'node:vm';
import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { AppState, BackHandler, DeviceEventEmitter, Modal } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { App } from '@/App';
import { deployment } from '@/config/deployment';
import { showDialog, toasts } from '@/contexts/overlays';
import { graphics } from '@/rendering/graphics';
import { currentWorkspace, deviceAccounts } from '@/services/account/currentWorkspace';
import { requestIdToken } from '@/services/account/idToken';
import { cachePlan } from '@/services/plan/testing/cachePlan';
import { aiKeyOf } from '@/services/settings/aiKey';
import { settingsOf } from '@/services/settings/settings';
import { openStorage } from '@/services/storage/device';
import { withStandIn } from '../../support/standIn';
import { disk } from './disk';
import { loadSkia } from './skia';
import { checkGesture, uiThreadFaults } from './uiThread';

jest.mock('@/services/account/idToken', () => ({ requestIdToken: jest.fn() }));
// Our server signs in whoever asks, and is out of reach after that, so the cached plan holds.
jest.mock('@/api/backend/client', () => {
  const { BackendError } = require('@/api/backend/errors');
  const unreachable = () => Promise.reject(new BackendError('unreachable'));
  return {
    createBackend: () => ({
      signIn: async ({ idToken }) => ({
        token: 'session',
        account: { id: idToken, email: 'kusal@example.com' },
      }),
      as: () => new Proxy({}, { get: () => unreachable }),
    }),
  };
});

const PATIENCE_MS = Number(process.env.PATIENCE_MS ?? 90_000);

// The stand-in's controls need Node's own, which Expo replaces.
Object.defineProperty(globalThis, 'fetch', { value: runInThisContext('fetch') });
const standIn = withStandIn();

const stateListeners = new Set();
AppState.addEventListener.mockImplementation((_event, listener) => {
  stateListeners.add(listener);
  return { remove: () => stateListeners.delete(listener) };
});

export function setAppState(state) {
  AppState.currentState = state;
  return act(async () => [...stateListeners].forEach((listener) => listener(state)));
}

const networkListeners = new Set();
NetInfo.addEventListener.mockImplementation((listener) => networkListeners.add(listener));
// The library forgets its listeners whenever it is configured.
NetInfo.configure.mockImplementation(() => networkListeners.clear());
export const setOnline = (isConnected) => networkListeners.forEach((listener) => listener({ isConnected }));

/** React's and the libraries' complaints, and the failures that the app logs. */
const complaints = [];
for (const level of ['error', 'warn']) {
  console[level] = (...parts) => complaints.push(parts.join(' '));
}

beforeAll(loadSkia);
// The app runs on its own clocks, as it does on a phone.
beforeEach(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false));
afterEach(async () => {
  await deviceAccounts().signOut();
  setOnline(true);
  toasts.set([]);
  showDialog(null);
  expect([...uiThreadFaults.splice(0), ...new Set(complaints.splice(0))]).toEqual([]);
});

/** Gives the id of the account that the next sign-in opens. */
export async function prepareAccount({ isPro = false } = {}) {
  const id = randomUUID();
  const google = standIn();
  deployment.geminiUrl = google.url;
  AppState.currentState = 'active';
  requestIdToken.mockResolvedValue(id);
  await cachePlan(openStorage(id), { isPro });
  return google;
}

export const showApp = () => render(<App />);

/** Signs in a new account that has a key and has agreed to send audio. */
export async function signIn({ isPro = false } = {}) {
  const google = await prepareAccount({ isPro });
  await deviceAccounts().ready;
  await deviceAccounts().signIn();
  const workspace = await currentWorkspace();
  await aiKeyOf(workspace).ready;
  await aiKeyOf(workspace).save(google.key, { remember: true });
  const consentAt = new Date().toISOString();
  await settingsOf(workspace).update((was) => ({ ...was, keySetupSeen: true, consentAt }));
  return { google, workspace };
}

/** Starts the app on Home. */
export async function launch({ isPro = false, seed = async (_workspace) => {} } = {}) {
  const account = await signIn({ isPro });
  await seed(account.workspace);
  showApp();
  await see('Projects');
  return account;
}

/** How many pixels the captions cover in the video on top. */
export function inkInPreview() {
  const { picture } = within(screen.getAllByTestId('caption-overlay').at(-1)).getByTestId('picture', {
    includeHiddenElements: true,
  }).props;
  const size = { width: 390, height: 400 };
  const raster = graphics.createRaster(size);
  raster.repaint({ x: 0, y: 0, ...size }, (canvas) => canvas.drawPicture(picture.get()));
  raster.dispose();
  return raster.pixels.filter((value, index) => index % 4 === 3 && value > 0).length;
}

const laidOut = new WeakSet();

/** Nothing lays views out here, so each one that asks is told once that it is a phone wide. */
function layOut() {
  const asking = screen.UNSAFE_root.findAll((view) => typeof view.type === 'string' && view.props.onLayout);
  for (const view of asking.filter((each) => !laidOut.has(each))) {
    laidOut.add(view);
    const nativeEvent = { layout: { x: 0, y: 0, width: 390, height: 400 } };
    act(() => void view.props.onLayout({ nativeEvent, persist() {} }));
  }
}

const modalAround = (view) =>
  view.parent && (view.parent.type === Modal ? view.parent : modalAround(view.parent));

function checkScreen() {
  for (const detector of screen.UNSAFE_queryAllByType(GestureDetector)) checkGesture(detector.props.gesture);
  const hosts = screen.UNSAFE_queryAllByType(Modal).map(modalAround);
  if (new Set(hosts).size < hosts.length)
    complaints.push('iOS would not show the second of two sibling modals');
}

/** Waits until `look` gives something. A failure lists the words on screen. */
export async function until(look, wanted = look) {
  for (const deadline = Date.now() + PATIENCE_MS; Date.now() < deadline; await sleep(30)) {
    layOut();
    const found = await look();
    if (found) checkScreen();
    if (found) return found;
    if (complaints.length) break;
  }
  const shown = screen
    .queryAllByText(/./)
    .map((text) => text.children.filter((part) => typeof part === 'string').join(''));
  throw new Error(`Waited for ${wanted}. On screen: ${shown.join(' | ')}\n`);
}

// Of several matches, the last is the one on top.
export const see = (text) => until(() => screen.queryAllByText(text).at(-1), text);
export const control = (name) => until(() => screen.queryAllByLabelText(name).at(-1), name);
export const gone = (text) => until(() => screen.queryAllByText(text).length === 0, `no ${text}`);

export async function tap(...names) {
  for (const name of names) {
    const enabled = () =>
      screen.queryAllByLabelText(name).findLast((each) => !each.props.accessibilityState?.disabled);
    fireEvent.press(await until(enabled, name));
    await sleep(0);
  }
}

export const type = async (name, text) => fireEvent.changeText(await control(name), text);

/** Android gives Back to the topmost modal, or else to the app. True when it would leave the app. */
export async function pressBack() {
  const exit = jest.spyOn(BackHandler, 'exitApp').mockReset();
  const modal = screen.UNSAFE_queryAllByType(Modal).at(-1);
  await act(async () =>
    modal ? modal.props.onRequestClose() : DeviceEventEmitter.emit('hardwareBackPress'),
  );
  return exit.mock.calls.length > 0;
}

/** A copy in the app's cache, as pickers and the share sheet make. */
export function cachedCopy(path, folder) {
  const copy = join(disk.cache, folder, `${randomUUID()}-${basename(path)}`);
  mkdirSync(join(disk.cache, folder), { recursive: true });
  copyFileSync(path, copy);
  return pathToFileURL(copy).href;
}

/** What the system's picker gives the next time that it opens. */
export const willPick = (path, asset) =>
  launchImageLibraryAsync.mockImplementationOnce(async () => ({
    assets: [{ uri: cachedCopy(path, 'ImagePicker'), ...asset }],
  }));
