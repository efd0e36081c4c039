import { App } from '@/app/App';
import { createExpoDeviceServices } from '@/services/device/createExpoDeviceServices';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { createBrowserDeviceServices } from './browser/createBrowserDeviceServices';
import { API_PORT } from './ports';

/** A phone reaches the API on the computer that served its bundle. */
function getPhoneApiUrl(): string {
  return `http://${Constants.expoConfig?.hostUri?.split(':')[0]}:${API_PORT}`;
}

/** The end-to-end tests run their own server and pass its port in the query string. */
function getBrowserApiUrl(): string {
  const port = new URLSearchParams(location.search).get('apiPort') ?? API_PORT;
  return `http://${location.hostname}:${Number(port)}`;
}

const props =
  Platform.OS === 'web'
    ? { deviceServices: createBrowserDeviceServices(), apiUrl: getBrowserApiUrl() }
    : { deviceServices: createExpoDeviceServices(), apiUrl: getPhoneApiUrl() };

registerRootComponent(() => createElement(App, props));
