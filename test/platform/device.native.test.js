import { getDeviceName, getPowerState } from 'react-native-device-info';
import { createDeviceService } from '../../src/platform/device';

jest.mock('react-native-device-info', () => ({
  getDeviceName: jest.fn(),
  getModel: () => 'Model 8',
  getPowerState: jest.fn(),
  getVersion: () => '1.0.0',
}));

test.each([
  [' Home phone ', 'Home phone'],
  ['unknown', 'Model 8'],
  ['iPhone', 'Model 8'],
  ['', 'Model 8'],
])('names a device called %p as %p', async (deviceName, expectedName) => {
  getDeviceName.mockResolvedValue(deviceName);

  expect(await createDeviceService().getDefaultName()).toBe(expectedName);
});

test.each([
  [0.569, 'unplugged', { percent: 57, isCharging: false }],
  [0.2, 'charging', { percent: 20, isCharging: true }],
  [1, 'full', { percent: 100, isCharging: true }],
  [0.8, 'unknown', { percent: 80, isCharging: true }],
  [-1, 'unknown', null],
])(
  'converts battery level %p in state %s',
  async (batteryLevel, batteryState, expectedBattery) => {
    getPowerState.mockResolvedValue({ batteryLevel, batteryState });

    expect(await createDeviceService().getBattery()).toEqual(expectedBattery);
  },
);
