/** Catches what the server logs as an error, in a test that means it to. */
export function catchErrorLog() {
  const logger = jest.requireActual('firebase-functions/logger');
  return jest.spyOn(logger, 'error').mockImplementation(() => {});
}

afterEach(() => jest.restoreAllMocks());
