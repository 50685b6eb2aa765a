const mockGps = {
  permission: 'granted',
  isSwitchedOn: true,
  isApproximate: false,
  point: null,
  /** True while it looks for a fix that never comes. */
  isSearching: false,
  lastKnown: null,
  /** The background task that is running, as `{ name, options }`. */
  updates: null,
};
const mockTasks = new Map();

/** The phone's location hardware. `point` is null when it has no fix. */
export const gps = mockGps;

function mockLocation({ lat, lng, at = Date.now() }) {
  return { coords: { latitude: lat, longitude: lng }, timestamp: at };
}

/** The system hands a fix to the background task, whether or not the app has a screen. */
export function reportFix(fix) {
  gps.point = fix;
  return mockTasks.get(gps.updates.name)({ data: { locations: [mockLocation(fix)] }, error: null });
}

jest.mock('expo-task-manager', () => ({
  defineTask: (name, task) => mockTasks.set(name, task),
  isTaskRegisteredAsync: async (name) => mockGps.updates?.name === name,
}));

jest.mock('expo-location', () => {
  const permission = async () => ({
    status: mockGps.permission,
    granted: mockGps.permission === 'granted',
    canAskAgain: mockGps.permission !== 'denied',
    android: { accuracy: mockGps.isApproximate ? 'coarse' : 'fine' },
  });
  function requirePermission() {
    if (mockGps.permission !== 'granted')
      throw new Error('Not authorized to use location services.');
  }

  return {
    ...jest.requireActual('expo-location'),
    getForegroundPermissionsAsync: permission,
    requestForegroundPermissionsAsync: permission,
    hasServicesEnabledAsync: async () => mockGps.isSwitchedOn,
    async enableNetworkProviderAsync() {
      mockGps.isSwitchedOn = true;
    },
    async getCurrentPositionAsync() {
      requirePermission();
      if (mockGps.isSearching) return new Promise(() => {});
      if (!mockGps.point) throw new Error('Current location is unavailable.');
      return mockLocation(mockGps.point);
    },
    async getLastKnownPositionAsync() {
      requirePermission();
      return mockGps.lastKnown && mockLocation(mockGps.lastKnown);
    },
    async startLocationUpdatesAsync(name, options) {
      requirePermission();
      // With location switched off, Android starts nothing and says nothing.
      mockGps.updates = mockGps.isSwitchedOn ? { name, options } : null;
    },
    async stopLocationUpdatesAsync() {
      if (!mockGps.updates) throw new Error('Task not found.');
      mockGps.updates = null;
    },
  };
});

beforeEach(() => {
  Object.assign(gps, {
    permission: 'granted',
    isSwitchedOn: true,
    isApproximate: false,
    point: { lat: 23.78102, lng: 90.41651 },
    isSearching: false,
    lastKnown: null,
    updates: null,
  });
});
