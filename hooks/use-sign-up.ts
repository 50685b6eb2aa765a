import { useEffect, useState } from 'react';
import { BackHandler } from 'react-native';

import type { User } from '@/domain/user';
import { useSession } from '@/stores/session';

import { useUser } from './use-profile';

type Step = 'name' | 'selfie' | 'contact';
type SignUp = { step: Step; goTo: (step: Step) => void; finish: () => void };

function firstUnfinishedStep({ name, selfieUrl }: User): Step {
  if (name === '') return 'name';
  return selfieUrl === null ? 'selfie' : 'contact';
}

/** The steps share one route, so that a resumed sign-up opens on its step and can still go back. */
export function useSignUp(): SignUp {
  const user = useUser();
  const [step, goTo] = useState(firstUnfinishedStep(user));

  useEffect(() => {
    useSession.setState({ signingUpId: user.id });
  }, [user.id]);

  useEffect(() => {
    if (step === 'name') return undefined;
    const androidBack = BackHandler.addEventListener('hardwareBackPress', () => {
      goTo(step === 'contact' ? 'selfie' : 'name');
      return true;
    });
    return () => androidBack.remove();
  }, [step]);

  return { step, goTo, finish: () => useSession.setState({ signingUpId: null }) };
}
