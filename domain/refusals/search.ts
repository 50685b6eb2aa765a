export type SearchRefusal =
  'window_backwards' | 'window_too_long' | 'window_passed' | 'window_too_far' | 'too_many_alerts';
