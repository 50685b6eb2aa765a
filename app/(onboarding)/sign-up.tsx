import type { ReactNode } from 'react';

import { SelfiePage } from '@/components/identity/selfie-page';
import { ContactStep } from '@/components/sign-up/contact-step';
import { NameStep } from '@/components/sign-up/name-step';
import { useContactForm } from '@/hooks/use-contact-form';
import { useSignUp } from '@/hooks/use-sign-up';

export default function SignUpScreen(): ReactNode {
  const { step, goTo, finish } = useSignUp();
  // Held here, so that what was typed outlasts a step back.
  const contactForm = useContactForm(null, finish);

  switch (step) {
    case 'name':
      return <NameStep onDone={() => goTo('selfie')} />;
    case 'selfie':
      return <SelfiePage isSignUp onBack={() => goTo('name')} onDone={() => goTo('contact')} />;
    case 'contact':
      return <ContactStep form={contactForm} onBack={() => goTo('selfie')} onSkip={finish} />;
  }
}
