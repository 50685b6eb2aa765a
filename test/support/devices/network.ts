import { Agent } from 'node:http';

import XMLHttpRequest from 'xhr2';

import { inOwnProject } from '../own-project';

const mockListeners = new Set();
const mockState = { isConnected: true };

jest.mock('@react-native-community/netinfo', () => ({
  configure() {},
  addEventListener(listener) {
    mockListeners.add(listener);
    listener(mockState);
    return () => mockListeners.delete(listener);
  },
}));

const send = (url, options) => globalThis.nodeFetch(inOwnProject(url), options);
const lost = () => Promise.reject(new TypeError('Network request failed'));

const FETCH = {
  online: send,
  offline: lost,
  /** The phone says that it is connected, and nothing gets through. */
  hanging: () => new Promise(() => {}),
  /** The server hears every call, and the phone hears no reply. */
  deaf: (...request) => send(...request).then(lost),
};

export const network = {
  mode: 'online',
  /** The address of every request that the phone has made. */
  requests: [],
  set(mode: keyof typeof FETCH) {
    network.mode = mode;
    mockState.isConnected = mode !== 'offline';
    mockListeners.forEach((listener) => listener(mockState));
  },
};

globalThis.fetch = (url, options) => {
  network.requests.push(String(url));
  return FETCH[network.mode](url, options);
};

/** Carries Firestore, which on a phone uses XMLHttpRequest and not `fetch`. */
class PhoneAgent extends Agent {
  createConnection(options, onFailure) {
    if (network.mode === 'online') return super.createConnection(options);
    if (network.mode !== 'hanging') onFailure(new Error('Network request failed'));
  }
}
const httpAgent = new PhoneAgent();
XMLHttpRequest.nodejsSet({ httpAgent });
globalThis.XMLHttpRequest = class extends XMLHttpRequest {
  // xhr2 warns about the empty body that Firestore gives each GET.
  send(body) {
    super.send(body || null);
  }
};

beforeEach(() => {
  network.set('online');
  network.requests = [];
});

// A long poll can outlive its app, and would keep Jest from exiting.
afterAll(() => httpAgent.destroy());
