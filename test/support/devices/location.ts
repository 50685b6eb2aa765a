const mockGps = { permission: 'granted', point: null };

/** The phone's location hardware. `point` is null when it has no fix. */
export const gps = mockGps;

jest.mock('expo-location', () => {
  const permission = async () => ({
    status: mockGps.permission,
    granted: mockGps.permission === 'granted',
  });
  return {
    ...jest.requireActual('expo-location'),
    getForegroundPermissionsAsync: permission,
    requestForegroundPermissionsAsync: permission,
    async getCurrentPositionAsync() {
      if (!mockGps.point) throw new Error('Current location is unavailable.');
      const { lat, lng } = mockGps.point;
      return { coords: { latitude: lat, longitude: lng }, timestamp: Date.now() };
    },
  };
});

beforeEach(() => {
  Object.assign(gps, { permission: 'granted', point: { lat: 23.78102, lng: 90.41651 } });
});
