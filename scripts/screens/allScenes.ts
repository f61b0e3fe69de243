import { MAP_SCENES } from './mapScenes';
import { SETTINGS_SCENES } from './settingsScenes';
import { SPOTS_SCENES } from './spotsScenes';
import type { Scene } from './scene';

export const SCENES: Scene[] = [...MAP_SCENES, ...SPOTS_SCENES, ...SETTINGS_SCENES];
