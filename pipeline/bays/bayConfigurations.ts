import type { BayConfiguration } from './bayConfiguration';
import { PORT_PHILLIP } from './portPhillip';
import { WESTERN_PORT } from './westernPort';

export const BAY_CONFIGURATIONS: readonly BayConfiguration[] = [PORT_PHILLIP, WESTERN_PORT];
