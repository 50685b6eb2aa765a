/** Sends nothing anywhere, and remembers what it was given. */
export const silentCrashReporter = { report: jest.fn() };

beforeEach(() => silentCrashReporter.report.mockClear());
