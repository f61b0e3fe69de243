import { PALETTES } from '@/ui/palette';

import { listenToApp, postToApp } from './bridge';

listenToApp((message) => {
  if (message.type !== 'setLayers') return;
  document.body.style.background = PALETTES[message.layers.colorScheme].shallowWater;
  postToApp({ type: 'drawn' });
});
postToApp({ type: 'ready' });
