import { registerRootComponent } from 'expo';
import { openSettings } from 'expo-linking';
import { systemClock } from '../src/lib/clock';
import { createBackgroundService } from '../src/platform/phone/background-service';
import { displayService } from '../src/platform/phone/display-service';
import { fileService } from '../src/platform/phone/file-service';
import { openExpoSqlConnection } from '../src/platform/phone/sqlite-connection';
import { createDevApp } from './dev-app';

registerRootComponent(
  createDevApp({
    deviceServices: {
      files: fileService,
      display: displayService,
      background: createBackgroundService(systemClock),
      // Its own file, so that simulated logs never mix with a real car's.
      openSqlConnection: () => openExpoSqlConnection('boostscope-dev.db'),
      openSystemSettings: openSettings
    }
  })
);
