import type { Scene } from '../scene';

export const identityScenes: Scene[] = [
  {
    name: 'welcome',
    as: null,
    async play({ open, see }) {
      await open('/');
      await see('welcome.promise');
    },
  },
];
