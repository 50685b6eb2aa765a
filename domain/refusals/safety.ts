export type SafetyRefusal =
  | 'sos_closed'
  | 'not_on_ride'
  | 'link_revoked'
  | 'no_trusted_contact'
  | 'location_still_off'
  | 'no_sms_app'
  | 'no_dialler'
  | 'report_reason_missing'
  | 'report_too_long';
