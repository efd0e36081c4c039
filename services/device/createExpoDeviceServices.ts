import { randomUUID } from 'expo-crypto';
import { Linking } from 'react-native';

import type { DeviceServices } from './deviceServices';
import { expoAudio } from './expoAudio';
import { expoConnectivity } from './expoConnectivity';
import { expoDocumentOutput } from './expoDocumentOutput';
import { expoFileStore } from './expoFileStore';
import { expoHaptics } from './expoHaptics';
import { expoPreferences, expoTokenStore } from './expoKeyValueStores';
import { expoCamera, expoGallery, expoImageEncoder } from './expoPhotos';
import { expoSqlDatabases } from './expoSqlDatabases';

export function createExpoDeviceServices(): DeviceServices {
  return {
    tokenStore: expoTokenStore,
    preferences: expoPreferences,
    sqlDatabases: expoSqlDatabases,
    connectivity: expoConnectivity,
    documentOutput: expoDocumentOutput,
    fileStore: expoFileStore,
    camera: expoCamera,
    gallery: expoGallery,
    imageEncoder: expoImageEncoder,
    audio: expoAudio,
    haptics: expoHaptics,
    openSystemSettings: () => Linking.openSettings(),
    createId: () => randomUUID(),
  };
}
