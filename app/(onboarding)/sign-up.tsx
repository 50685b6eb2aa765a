import type { ReactNode } from 'react';

import { SelfiePage } from '@/components/identity/selfie-page';
import { ContactStep } from '@/components/sign-up/contact-step';
import { NameStep } from '@/components/sign-up/name-step';
import { useSignUp } from '@/hooks/use-sign-up';

export default function SignUpScreen(): ReactNode {
  const { step, goTo, finish } = useSignUp();

  switch (step) {
    case 'name':
      return <NameStep onDone={() => goTo('selfie')} />;
    case 'selfie':
      return <SelfiePage isSignUp onBack={() => goTo('name')} onDone={() => goTo('contact')} />;
    case 'contact':
      return <ContactStep onBack={() => goTo('selfie')} onDone={finish} />;
  }
}
