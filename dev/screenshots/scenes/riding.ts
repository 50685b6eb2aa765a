import type { Scene } from '../scene';

export const ridingScenes: Scene[] = [];
