import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';

import { App } from '@/app/App';
import { createExpoDeviceServices } from '@/services/device/createExpoDeviceServices';

const deviceServices = createExpoDeviceServices();
const apiUrl: string = Constants.expoConfig?.extra?.apiUrl ?? '';

registerRootComponent(() => createElement(App, { deviceServices, apiUrl }));
