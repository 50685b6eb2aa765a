import { type ReactNode, useState } from 'react';

import { CodeForm } from './code-form';
import { PhoneForm } from './phone-form';

export function SignInPage(): ReactNode {
  const [{ phone, isSent }, setStep] = useState({ phone: '', isSent: false });
  return isSent ? (
    <CodeForm phone={phone} onBack={() => setStep({ phone, isSent: false })} />
  ) : (
    <PhoneForm lastPhone={phone} onSent={(sentTo) => setStep({ phone: sentTo, isSent: true })} />
  );
}
