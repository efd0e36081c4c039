import { createExpoDeviceServices } from '@/services/device/createExpoDeviceServices';
import type { Connectivity, DeviceServices, KeyValueStore } from '@/services/device/deviceServices';

import { browserDocumentOutput } from './browserDocumentOutput';
import { browserFileStore } from './browserFileStore';

const localStorageStore: KeyValueStore = {
  get: async (key) => localStorage.getItem(key),
  set: async (key, value) => localStorage.setItem(key, value),
  remove: async (key) => localStorage.removeItem(key),
};

/** In Chromium, NetInfo does not listen to the `online` and `offline` events. */
const onOnlineChange: Connectivity['onOnlineChange'] = (listener) => {
  const controller = new AbortController();
  const notifyListener = () => listener(navigator.onLine);
  window.addEventListener('online', notifyListener, { signal: controller.signal });
  window.addEventListener('offline', notifyListener, { signal: controller.signal });
  notifyListener();
  return () => controller.abort();
};

/** The Expo services, with stand-ins for what a browser lacks. */
export function createBrowserDeviceServices(): DeviceServices {
  const expoServices = createExpoDeviceServices();
  return {
    ...expoServices,
    tokenStore: localStorageStore,
    preferences: localStorageStore,
    connectivity: { ...expoServices.connectivity, onOnlineChange },
    documentOutput: browserDocumentOutput,
    fileStore: browserFileStore,
    openSystemSettings: async () => window.alert('On a phone, this opens the system settings.'),
  };
}
