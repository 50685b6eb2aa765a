const mockCamera = {};

/**
 * The phone's camera. `photo` is the JPEG, in base64, that it takes next. With `hasPendingPhoto`,
 * Android holds one from before it killed the app. `shrunkTo` is the size that the app asked for.
 */
export const camera = mockCamera;

jest.mock('expo-image-picker', () => {
  const result = { canceled: false, assets: [{ uri: 'file:///camera.jpg' }] };
  return {
    CameraType: { front: 'front' },
    requestCameraPermissionsAsync: async () => ({ granted: mockCamera.isAllowed }),
    launchCameraAsync: async () => result,
    async getPendingResultAsync() {
      const pending = mockCamera.hasPendingPhoto ? result : null;
      mockCamera.hasPendingPhoto = false;
      return pending;
    },
  };
});

jest.mock('expo-image-manipulator', () => {
  const image = {
    width: 2448,
    height: 3264,
    saveAsync: async () => ({ uri: 'file:///small.jpg', base64: mockCamera.photo }),
  };
  const context = {
    renderAsync: async () => image,
    resize(size) {
      mockCamera.shrunkTo = size;
      return context;
    },
  };
  return { SaveFormat: { JPEG: 'jpeg' }, ImageManipulator: { manipulate: () => context } };
});

beforeEach(() => {
  Object.assign(camera, { isAllowed: true, photo: null, hasPendingPhoto: false, shrunkTo: null });
});
