import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CodePage } from '@/components/sign-in/code-page';
import { parsePhone } from '@/domain/phone';

export default function CodeScreen(): ReactNode {
  const params = useLocalSearchParams<{ phone?: string; waitMs?: string; isLocked?: string }>();
  const phone = parsePhone(String(params.phone));
  if (!phone) return <Redirect href="/phone" />;

  const firstWait = { waitMs: Number(params.waitMs) || 0, isLocked: params.isLocked === 'true' };
  return <CodePage phone={phone} firstWait={firstWait} />;
}
