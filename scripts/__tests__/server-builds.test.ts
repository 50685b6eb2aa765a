import { build, stop } from 'esbuild';

import { productionBuilds } from '../server-builds';

const SETTINGS = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'a-web-key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'a-project',
};

afterAll(() => stop());

test('the production console is built with its project’s settings', async () => {
  const [, consoleBuild] = productionBuilds(SETTINGS);

  const { outputFiles } = await build({ ...consoleBuild, write: false });

  const script = outputFiles.find(({ path }) => path.endsWith('console.js')).text;
  expect(script.match(/a-web-key|a-project/g)).toEqual(['a-web-key', 'a-project']);
});

test.each(Object.keys(SETTINGS))('a build without %s fails with that name', (name) => {
  expect(() => productionBuilds({ ...SETTINGS, [name]: '' })).toThrow(name);
});

test('a console for one project is not deployed to another', () => {
  expect(() => productionBuilds({ ...SETTINGS, GCLOUD_PROJECT: 'staging' })).toThrow('staging');
});
