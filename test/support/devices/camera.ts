const mockCamera = {};

/**
 * The phone's camera. `photo` is the JPEG, in base64, that it takes next. With `hasPendingPhoto`,
 * Android holds one from before it killed the app. `shrunkTo` is the size that the app asked for.
 * Opening it fails with `errorCode`, if there is one. `deleted` lists the files that the app has removed.
 */
export const camera = mockCamera;

jest.mock('expo-image-picker', () => {
  const result = { canceled: false, assets: [{ uri: 'file:///camera.jpg' }] };
  return {
    CameraType: { front: 'front' },
    requestCameraPermissionsAsync: async () => ({ granted: mockCamera.isAllowed }),
    async launchCameraAsync() {
      const code = mockCamera.errorCode;
      if (code) throw Object.assign(new Error('The camera did not open.'), { code });
      return result;
    },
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
    release() {},
    saveAsync: async () => ({ uri: 'file:///small.jpg', base64: mockCamera.photo }),
  };
  const context = {
    renderAsync: async () => image,
    release() {},
    resize(size) {
      mockCamera.shrunkTo = size;
      return context;
    },
  };
  return { SaveFormat: { JPEG: 'jpeg' }, ImageManipulator: { manipulate: () => context } };
});

jest.mock('expo-file-system', () => ({
  File: function (uri) {
    return { delete: () => mockCamera.deleted.push(uri) };
  },
}));

beforeEach(() => {
  Object.assign(camera, {
    isAllowed: true,
    errorCode: null,
    photo: null,
    hasPendingPhoto: false,
    shrunkTo: null,
    deleted: [],
  });
});
