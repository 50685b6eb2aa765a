import { fetchInOwnProject } from './own-project';

globalThis.fetch = fetchInOwnProject(fetch);
