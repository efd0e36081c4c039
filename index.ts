import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';

import { App } from '@/app/App';
import { validateApiUrl } from '@/services/api/validateApiUrl';
import { createExpoDeviceServices } from '@/services/device/createExpoDeviceServices';

const deviceServices = createExpoDeviceServices();
const apiUrl = validateApiUrl(Constants.expoConfig?.extra?.apiUrl ?? '', !__DEV__);

registerRootComponent(() => createElement(App, { deviceServices, apiUrl }));
