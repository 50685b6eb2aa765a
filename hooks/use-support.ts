import { useMutation } from '@tanstack/react-query';

import { parts } from '@/services/parts';
import { dial } from '@/services/telephony';

import type { Mutation } from './use-call';

export function useSupport(): { phone: string; call: Mutation } {
  const phone = parts().supportPhone;
  return { phone, call: useMutation({ mutationFn: () => dial(phone) }) };
}
