import type { Scene } from '../scene';
import { consoleScenes } from './console';
import { findingScenes } from './finding';
import { helpScenes } from './help';
import { homeScenes } from './home';
import { identityScenes } from './identity';
import { offeringScenes } from './offering';
import { ridingScenes } from './riding';
import { safetyScenes } from './safety';
import { settlingScenes } from './settling';

export const SCENES: Scene[] = [
  ...identityScenes,
  ...homeScenes,
  ...offeringScenes,
  ...findingScenes,
  ...ridingScenes,
  ...safetyScenes,
  ...settlingScenes,
  ...helpScenes,
  ...consoleScenes,
];
