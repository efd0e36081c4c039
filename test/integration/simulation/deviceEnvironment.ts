import { AsyncLocalStorage } from 'node:async_hooks';

import axios from 'axios';

import { buildNetworkError, buildTimeoutError } from '@/test/fakeServer/fakeHttp';

export type Fault = 'none' | 'lost_request' | 'lost_response' | 'timeout';

export type DeviceEnvironment = {
  clockOffsetMs: number;
  /** Each request of the device takes the first one. */
  faults: Fault[];
};

/** Code run inside an environment, and whatever it schedules, has that clock and network. */
export const deviceEnvironment = new AsyncLocalStorage<DeviceEnvironment>();

export function installDeviceEnvironments(): void {
  const getRealTimeMs = Date.now;
  Date.now = () => getRealTimeMs() + (deviceEnvironment.getStore()?.clockOffsetMs ?? 0);

  const send = axios.getAdapter('http');
  axios.defaults.adapter = async (config) => {
    const fault = deviceEnvironment.getStore()?.faults.shift();
    if (fault === 'lost_request') throw buildNetworkError();
    const response = await send(config);
    if (fault === 'lost_response') throw buildNetworkError();
    if (fault === 'timeout') throw buildTimeoutError();
    return response;
  };
}
