import { registerRootComponent } from 'expo';

import { createDeviceServices } from '@/adapters/createDeviceServices';
import { createApp } from '@/createApp';

registerRootComponent(createApp(createDeviceServices()));
