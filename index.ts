import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/app/app';
import { createRuntimeLoader } from './src/app/create-runtime';
import { createPhoneServices } from './src/platform/phone/phone-services';

const loadRuntime = createRuntimeLoader(createPhoneServices());

registerRootComponent(() => createElement(App, { loadRuntime }));
