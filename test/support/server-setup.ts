import { inOwnProject } from './own-project';

const nodeFetch = fetch;
globalThis.fetch = (url, options) => nodeFetch(inOwnProject(url), options);
