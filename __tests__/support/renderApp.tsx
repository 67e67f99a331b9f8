import { render, screen } from '@testing-library/react-native';

import { DiaryApp } from '@/app/DiaryApp';
import { FakeImageViewer } from '@/dev/fakes/FakeImageViewer';

import { createTestDevice, type TestDevice, type TestDeviceOptions } from './createTestDevice';
import { TestMap } from './TestMap';
import { advanceTime } from './userActions';

/** Noon on 6 January 2027 in the local time zone, which is 2570 in the Buddhist calendar. */
const LAUNCH_TIME = new Date(2027, 0, 6, 12);

beforeEach(() => {
  jest.useFakeTimers({ now: LAUNCH_TIME });
});

export async function launchApp(device: TestDevice) {
  render(<DiaryApp dependencies={{ ...device, MapView: TestMap, ImageViewer: FakeImageViewer }} />);
  await advanceTime();
}

/** Launches the whole app on a new simulated phone, under fake timers. */
export async function renderApp(options?: TestDeviceOptions) {
  const device = await createTestDevice(options);
  await launchApp(device);
  return device;
}

/** Ends the app without notice, as the system does, and launches it again. */
export async function restartApp(device: TestDevice) {
  screen.unmount();
  await launchApp(device);
}
