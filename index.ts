import { registerRootComponent } from 'expo';

import { createDeviceServices } from '@/adapters/createDeviceServices';
import { createApp } from '@/createApp';
import { registerFixHandler } from '@/tracks/recorder';

const services = createDeviceServices();

registerFixHandler(services);
registerRootComponent(createApp(services));
