import { createServices } from '@/services/createServices';

import { createTestDevice, type TestDeviceOptions } from './createTestDevice';

export async function createTestServices(options?: TestDeviceOptions) {
  const device = await createTestDevice(options);
  return { device, ...(await createServices(device)) };
}
