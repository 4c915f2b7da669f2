import AsyncStorage from '@react-native-async-storage/async-storage';
import { openSettings } from 'expo-linking';
import { BleManager } from 'react-native-ble-plx';
import { systemClock } from '../../lib/clock';
import type { Services } from '../services';
import { createBackgroundService } from './background-service';
import { createBleTransport } from './ble-transport';
import { displayService } from './display-service';
import { fileService } from './file-service';
import { openExpoSqlConnection } from './sqlite-connection';

export function createPhoneServices(): Services {
  let bleManager: BleManager | undefined;

  return {
    clock: systemClock,
    transport: createBleTransport(
      () => (bleManager ??= new BleManager()),
      systemClock
    ),
    storage: AsyncStorage,
    files: fileService,
    display: displayService,
    background: createBackgroundService(systemClock),
    openSqlConnection: () => openExpoSqlConnection('boostscope.db'),
    openSystemSettings: openSettings
  };
}
