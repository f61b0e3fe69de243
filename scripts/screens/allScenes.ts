import { MAP_SCENES } from './mapScenes';
import { SETTINGS_SCENES } from './settingsScenes';
import type { Scene } from './scene';

export const SCENES: Scene[] = [...MAP_SCENES, ...SETTINGS_SCENES];
