import { clearFirestore } from '@/dev/seed/clear';

import { storeDocuments, wholeDatabase } from './whole-database';

/**
 * Builds a slow scene once, and puts its documents back before each test.
 * By then the result holds what `build` returned, and those `documents` by path.
 */
export function keepScene(build) {
  const scene = {};

  beforeAll(async () => {
    await clearFirestore();
    Object.assign(scene, await build());
    scene.documents = await wholeDatabase();
  });
  beforeEach(() => storeDocuments(scene.documents));

  return scene;
}
