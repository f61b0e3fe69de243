import { buildDepthModel } from './depth/buildDepthModel';
import type { DepthModel } from './depth/depthModel';
import { runCachedStage } from './stageCache';

export function loadDepthModel(dataDirectory: string): Promise<DepthModel> {
  return runCachedStage({
    name: 'depth',
    modulePath: 'pipeline/depth/buildDepthModel.ts',
    inputPaths: ['pipeline/inputs', dataDirectory],
    compute: () => buildDepthModel(dataDirectory),
  });
}
