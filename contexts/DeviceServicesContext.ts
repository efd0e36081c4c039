import { createContext, useContext } from 'react';

import type { DeviceServices } from '@/services/device/deviceServices';

export const DeviceServicesContext = createContext<DeviceServices | null>(null);

export function useDeviceServices(): DeviceServices {
  const deviceServices = useContext(DeviceServicesContext);
  if (!deviceServices) throw new Error('useDeviceServices requires a DeviceServicesContext.');
  return deviceServices;
}
