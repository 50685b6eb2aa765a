import type { ReactNode } from 'react';

import { SelfiePage } from '@/components/identity/selfie-page';
import { goBack } from '@/components/ui/header';

export default function NewSelfieScreen(): ReactNode {
  return <SelfiePage onBack={goBack} onDone={goBack} />;
}
