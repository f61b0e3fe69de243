import { MAP_SCENES } from './mapScenes';
import { PLANNER_SCENES } from './plannerScenes';
import { SETTINGS_SCENES } from './settingsScenes';
import { SLACK_SCENES } from './slackScenes';
import { SPOTS_SCENES } from './spotsScenes';
import { TRACK_SCENES } from './trackScenes';
import { WEATHER_SCENES } from './weatherScenes';
import type { Scene } from './scene';

export const SCENES: Scene[] = [
  ...MAP_SCENES,
  ...PLANNER_SCENES,
  ...SETTINGS_SCENES,
  ...SLACK_SCENES,
  ...SPOTS_SCENES,
  ...TRACK_SCENES,
  ...WEATHER_SCENES,
];
