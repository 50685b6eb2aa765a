import type { Scene } from '../scene';
import { consoleScenes } from './console';
import { helpScenes } from './help';
import { identityScenes } from './identity';
import { planningScenes } from './planning';
import { ridingScenes } from './riding';
import { safetyScenes } from './safety';

export const SCENES: Scene[] = [
  ...identityScenes,
  ...planningScenes,
  ...ridingScenes,
  ...safetyScenes,
  ...helpScenes,
  ...consoleScenes,
];
