// Must be the first import: other modules read the global TextDecoder while they load.
import '@/polyfills/textDecoder';

import { registerRootComponent } from 'expo';
import { createElement, type ReactNode } from 'react';

import { App } from '@/app/App';
import { deviceServices } from '@/services/deviceServices';
import { preventSplashScreenAutoHide } from '@/services/systemUi.service';

function Root(): ReactNode {
  return createElement(App, { services: deviceServices });
}

preventSplashScreenAutoHide();
registerRootComponent(Root);
