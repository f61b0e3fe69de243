import { buildDepthModel } from './depth/buildDepthModel';
import type { DepthModel } from './depth/depthModel';
import { runCachedStage } from './stageCache';

export function getDepthInputPaths(dataDirectory: string): string[] {
  return ['pipeline/depth', 'pipeline/inputs', dataDirectory];
}

export function loadDepthModel(dataDirectory: string): Promise<DepthModel> {
  return runCachedStage({
    name: 'depth',
    inputPaths: getDepthInputPaths(dataDirectory),
    compute: () => buildDepthModel(dataDirectory),
  });
}
