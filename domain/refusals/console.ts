export type ConsoleRefusal =
  | 'own_case'
  | 'case_gone'
  | 'case_closed'
  | 'account_gone'
  | 'selfie_replaced'
  | 'selfie_decided'
  | 'rejection_reason_missing'
  | 'operator_note_missing'
  | 'operator_note_too_long'
  | 'too_many_notes';
