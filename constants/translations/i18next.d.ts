import type * as consoleWords from './console/en';
import type { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    /** Only admin/ loads the `console` namespace, which keeps its words off the phone. */
    resources: { translation: typeof en; console: typeof consoleWords };
  }
}
