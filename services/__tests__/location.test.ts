test('a phone that cannot find a fix gives up, and says so', async () => {
  jest.useFakeTimers();
  jest.doMock('expo-location', () => ({
    requestForegroundPermissionsAsync: async () => ({ granted: true }),
    getCurrentPositionAsync: () => new Promise(() => {}),
  }));
  const { findCurrentPoint } = await import('../location');

  const outcome = findCurrentPoint().catch((refusal) => refusal.reason);
  await jest.advanceTimersByTimeAsync(20_000);

  expect(await outcome).toBe('location_unknown');
});
