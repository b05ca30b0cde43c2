import { beginBackgroundTime, continuedWork, endBackgroundTime } from '@modules/ffmpeg';
import * as Notifications from 'expo-notifications';
import { AppRegistry, AppState, NativeModules, Platform } from 'react-native';
import { currentWorkspace } from '../account/currentWorkspace';
import { tasksOf } from '../tasks';
import { askToNotify, notify, onNotificationTap } from '../notifications/notifications';

jest.mock('@modules/ffmpeg');
jest.mock('../account/currentWorkspace', () => ({ currentWorkspace: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
}));

const LABEL = { title: 'Working', text: 'Carry on' };
const MESSAGE = { title: 'Ready', body: 'Tap', target: { projectId: 'p', ready: true } };

const stateListeners = [];
AppState.addEventListener.mockImplementation((_, listener) => stateListeners.push(listener));

afterEach(() => jest.clearAllMocks());

// The library's own JavaScript runs here. Only its native half is played by the test.
test('work runs inside what the system grants, which is given back afterwards', async () => {
  const log = [];
  let task;
  jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation((_, provide) => (task = provide()));
  NativeModules.RNBackgroundActions = {
    addListener() {},
    removeListeners() {},
    async start({ foregroundServiceType }) {
      log.push(`start ${foregroundServiceType}`);
      void task();
    },
    stop: async () => log.push('stop'),
  };
  beginBackgroundTime.mockImplementation(async () => (log.push('begin'), 7));
  endBackgroundTime.mockImplementation(async (id) => log.push(`end ${id}`));
  AppState.currentState = 'active';

  await require('./keepRunning').keepRunning(LABEL, async () => log.push('work'));
  expect(log).toEqual(
    Platform.OS === 'android' ? ['start dataSync', 'work', 'stop'] : ['begin', 'work', 'end 7'],
  );
});

if (Platform.OS === 'ios') {
  test('jobs share one continued task, whose progress only rises, asked for again on each return', async () => {
    const { keepRunning } = require('./keepRunning');
    const workspace = { closed: new AbortController().signal };
    currentWorkspace.mockResolvedValue(workspace);
    const become = async (state) => {
      AppState.currentState = state;
      stateListeners.forEach((listener) => listener(state));
      await new Promise(setImmediate);
    };
    const job = (share) => tasksOf(workspace).run('job', async ({ onProgress }) => onProgress(share));

    await become('active');
    await keepRunning(LABEL, async () => {
      await job(1);
      await become('background');
      await keepRunning({ title: 'Exporting', text: '' }, () => job(0.25));
      expect(continuedWork.begin.mock.calls).toEqual([['Working', 'Carry on']]);
      await become('active');
      expect(continuedWork.begin).toHaveBeenCalledTimes(2);
      expect(continuedWork.end).not.toHaveBeenCalled();
    });
    expect(continuedWork.report.mock.calls).toEqual([
      [0, 1],
      [0, 1],
      [1, 0],
      [1, 1],
      [1.25, 0.75],
    ]);
    expect(continuedWork.end).toHaveBeenCalledTimes(1);
    expect(endBackgroundTime).toHaveBeenCalledTimes(beginBackgroundTime.mock.calls.length);
  });
}

test('permission is asked for although Android reports "denied" before the first question', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({
    status: 'denied',
    granted: false,
    canAskAgain: true,
  });
  await askToNotify();
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('a notification is shown only with permission, and the tap that launches the app opens its project', async () => {
  Notifications.getPermissionsAsync
    .mockResolvedValueOnce({ granted: false })
    .mockResolvedValue({ granted: true });
  await notify(MESSAGE);
  await notify(MESSAGE);
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1);

  const [[request]] = Notifications.scheduleNotificationAsync.mock.calls;
  Notifications.getLastNotificationResponse.mockReturnValue({ notification: { request } });
  const open = jest.fn();
  onNotificationTap(open)();
  expect(open.mock.calls).toEqual([[MESSAGE.target]]);
});
