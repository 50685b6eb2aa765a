import { type ReactNode, useState } from 'react';

import { CHANGE_GENDER } from '@/domain/calls/console';
import type { RiderAccount } from '@/domain/console';
import { GENDERS } from '@/domain/user';

import { useChange } from '../hooks/use-change';
import { useWords } from '../hooks/use-words';
import { Banner } from '../ui/banner';
import { Choice } from '../ui/choice';
import { ConfirmButton } from '../ui/confirm-button';

const WARNING = {
  woman: 'gainsWomenOnly',
  man: 'losesWomenOnly',
  other: 'losesWomenOnly',
  none: 'mayDeclareAgain',
} as const;

export function GenderChoice({ account }: { account: RiderAccount }): ReactNode {
  const { t } = useWords();
  const changeGender = useChange(CHANGE_GENDER);
  const [chosen, setChosen] = useState(account.gender);
  const isStored = chosen === account.gender;

  return (
    <div className="fact">
      <fieldset className="field">
        <legend>{t('console:riders.gender')}</legend>
        <div className="choices">
          {[...GENDERS, null].map((gender) => (
            <Choice
              key={gender ?? 'none'}
              name="gender"
              label={t(`console:riders.genders.${gender ?? 'none'}`)}
              checked={gender === chosen}
              onChange={() => setChosen(gender)}
            />
          ))}
        </div>
      </fieldset>
      {changeGender.isSuccess && isStored && (
        <Banner tone="good">{t('console:riders.genderChanged')}</Banner>
      )}
      <div className="actions">
        <ConfirmButton
          kind="secondary"
          label={t('console:riders.changeGender')}
          question={t('console:riders.genderQuestion', {
            gender: t(`console:riders.genders.${chosen ?? 'none'}`),
          })}
          warning={t(`console:riders.${WARNING[chosen ?? 'none']}`)}
          disabled={isStored}
          onConfirm={() => changeGender.mutateAsync({ userId: account.id, gender: chosen })}
        />
      </div>
    </div>
  );
}
