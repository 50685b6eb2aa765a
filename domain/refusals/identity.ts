export type IdentityRefusal =
  | 'phone_invalid'
  | 'code_malformed'
  | 'code_wrong'
  | 'code_expired'
  | 'code_locked'
  | 'code_too_soon'
  | 'code_daily_limit'
  | 'sms_failed';
