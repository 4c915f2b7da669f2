import { registerRootComponent } from 'expo';
import { openSettings } from 'expo-linking';
import { createBackgroundService } from '../src/platform/phone/background-service';
import { displayService } from '../src/platform/phone/display-service';
import { fileService } from '../src/platform/phone/file-service';
import { createDevApp } from './dev-app';

registerRootComponent(
  createDevApp({
    deviceServices: {
      files: fileService,
      display: displayService,
      background: createBackgroundService(),
      openSystemSettings: openSettings
    }
  })
);
