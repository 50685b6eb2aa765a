const mockComposer = { drafts: [] };

/** The phone's SMS app. `drafts` holds each `{ to, text }` that it was opened with. */
export const composer = mockComposer;

jest.mock('expo-sms', () => ({
  async sendSMSAsync(to, text) {
    mockComposer.drafts.push({ to, text });
    return { result: 'unknown' };
  },
}));

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: async () => {},
  notificationAsync: async () => {},
}));

beforeEach(() => {
  composer.drafts = [];
});
