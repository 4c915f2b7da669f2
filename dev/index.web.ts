import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { registerRootComponent } from 'expo';
import { TextInput } from 'react-native';
import { browserServices } from './preview/browser-services';

// The bottom sheet's input calls this on blur, and react-native-web lacks it.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => document.activeElement
});

async function startPreview(): Promise<void> {
  // Skia must be loaded before any module that imports it.
  await LoadSkiaWeb({ locateFile: () => canvasKitUrl });
  const { createDevApp } = await import('./dev-app');
  const query = new URLSearchParams(location.search);

  registerRootComponent(
    createDevApp({
      deviceServices: browserServices,
      initialData: query.get('data') === 'empty' ? 'empty' : 'demo',
      isPanelVisible: query.get('panel') !== 'hidden',
      // Browser tests script the car and prepare data through this global.
      onReady: handles => Object.assign(globalThis, { boostscope: handles })
    })
  );
}

void startPreview();
