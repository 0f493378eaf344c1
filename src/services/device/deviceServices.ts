import AsyncStorage from '@react-native-async-storage/async-storage';
import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import type { PlatformServices } from '../appServices';
import { createDeviceConnectivity } from './deviceConnectivity';
import { DeviceDateTimeInput } from './DeviceDateTimeInput';
import { deviceDownloads } from './deviceDownloads';
import { deviceImages } from './deviceImages';
import { deviceLocalFiles } from './deviceLocalFiles';
import { createDeviceNotifier } from './deviceNotifier';
import { deviceSharing } from './deviceSharing';
import { keychainTokenVault } from './keychainTokenVault';
import { pickFiles } from './pickFiles';
import { pickPhotos } from './pickPhotos';

export function createDeviceServices(): PlatformServices {
  return {
    tokenVault: keychainTokenVault,
    storage: AsyncStorage,
    connectivity: createDeviceConnectivity(),
    createUuid: randomUUID,
    getPreferredLocales: () => [new Intl.DateTimeFormat().resolvedOptions().locale],
    pickers: { pickFiles, pickPhotos },
    localFiles: deviceLocalFiles,
    downloads: deviceDownloads,
    sharing: deviceSharing,
    copyToClipboard: setStringAsync,
    images: deviceImages,
    notifier: createDeviceNotifier(),
    DateTimeInput: DeviceDateTimeInput,
  };
}
