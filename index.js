import { createElement } from 'react';
import { AppRegistry } from 'react-native';

import { App } from './App';
import { name as appName } from './app.json';
import { PromotionBanner, PromotionInterstitial } from './src/components/ProPromotion';
import { createAdSlot } from './src/services/createAdSlot';
import { createNativeServices } from './src/services/native/createNativeServices';

const services = {
  ...createNativeServices(),
  adSlot: createAdSlot(PromotionBanner, PromotionInterstitial),
};

AppRegistry.registerComponent(appName, () => () => createElement(App, { services }));
