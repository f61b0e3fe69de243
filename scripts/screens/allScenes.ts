import { MAP_SCENES } from './mapScenes';
import { PLANNER_SCENES } from './plannerScenes';
import { SETTINGS_SCENES } from './settingsScenes';
import { SLACK_SCENES } from './slackScenes';
import { SPOTS_SCENES } from './spotsScenes';
import type { Scene } from './scene';
import { TRACK_SCENES } from './trackScenes';
import { WEATHER_SCENES } from './weatherScenes';

export const SCENES: Scene[] = [
  ...MAP_SCENES,
  ...SLACK_SCENES,
  ...SPOTS_SCENES,
  ...TRACK_SCENES,
  ...PLANNER_SCENES,
  ...WEATHER_SCENES,
  ...SETTINGS_SCENES,
];
