import type { Scene } from '../scene';

export const consoleScenes: Scene[] = [];
