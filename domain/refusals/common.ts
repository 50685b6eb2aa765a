export type CommonRefusal =
  | 'bad_request'
  | 'signed_out'
  | 'suspended'
  | 'not_operator'
  | 'not_allowed'
  | 'too_many_requests'
  | 'unreachable'
  | 'unexpected';
