import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import productionConfig from '../app.config';
import { expo } from '../app.json';

const EXAMPLE = parseEnv(readFileSync('.env.example', 'utf8'));

function configWith(settings) {
  jest.replaceProperty(process, 'env', settings);
  return productionConfig({ config: expo });
}

afterEach(() => jest.restoreAllMocks());

test('the settings in .env.example are all that a build needs', () => {
  expect(configWith({ ...EXAMPLE })).toMatchObject({
    android: { package: expo.android.package, googleServicesFile: EXAMPLE.GOOGLE_SERVICES_JSON },
    ios: { googleServicesFile: EXAMPLE.GOOGLE_SERVICE_INFO_PLIST },
    plugins: expect.arrayContaining([
      ['react-native-maps', { androidGoogleMapsApiKey: EXAMPLE.GOOGLE_MAPS_ANDROID_KEY }],
    ]),
  });
});

test.each(Object.keys(EXAMPLE))('a build without %s stops with that name', (name) => {
  expect(() => configWith({ ...EXAMPLE, [name]: '' })).toThrow(`${name} is missing`);
});
