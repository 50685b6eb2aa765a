import type { ReactNode } from 'react';

import { LANGUAGE_NAME } from '@/constants/translations';

import { Gate } from './gate';
import { useFirebase } from '../hooks/use-firebase';
import { useIsSignedIn } from '../hooks/use-is-signed-in';
import { useWords } from '../hooks/use-words';
import { SignInPage } from '../sign-in/sign-in-page';
import { Button } from '../ui/button';
import { Loading } from '../ui/loaded';
import { Mark } from '../ui/mark';

export function Shell(): ReactNode {
  const { t, locale, setLocale } = useWords();
  const { auth } = useFirebase();
  const isSignedIn = useIsSignedIn();
  const otherLocale = locale === 'bn' ? 'en' : 'bn';

  return (
    <>
      <header className="top-bar">
        <Mark size={36} />
        <span className="brand">{t('console:shell.title')}</span>
        <Button kind="link" lang={otherLocale} onClick={() => setLocale(otherLocale)}>
          {LANGUAGE_NAME[otherLocale]}
        </Button>
        {isSignedIn && (
          <Button kind="link" onClick={() => auth.signOut()}>
            {t('console:shell.signOut')}
          </Button>
        )}
      </header>
      <main>
        {isSignedIn === null && <Loading />}
        {isSignedIn === false && <SignInPage />}
        {isSignedIn && <Gate />}
      </main>
    </>
  );
}
