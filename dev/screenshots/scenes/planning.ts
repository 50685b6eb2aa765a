import type { Scene } from '../scene';

export const planningScenes: Scene[] = [
  {
    name: 'home',
    as: 'nusrat',
    async play({ open, see }) {
      await open('/');
      await see('common.tabs.home');
    },
  },
];
