export const refusals = {
  own_case: 'This is about you, so another operator has to do it.',
  case_gone: 'This case is no longer kept.',
  case_closed: 'This case is closed and takes no more notes.',
  account_gone: 'This account has been deleted.',
  selfie_replaced: 'This rider has sent a newer selfie. Refresh, and look at it before deciding.',
  selfie_decided: 'This selfie has already been decided the other way. Nothing was changed.',
  rejection_reason_missing: 'Choose a reason.',
  operator_note_missing: 'Write the note first.',
  operator_note_too_long: 'Keep the note within 500 characters.',
  too_many_notes: 'This case has as many notes as it can hold.',
};
