import type { Scene } from '../scene';

export const safetyScenes: Scene[] = [];
