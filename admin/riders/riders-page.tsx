import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';

import { FIND_RIDER } from '@/domain/calls/console';

import { RiderCard } from './rider-card';
import { useNumberRecord } from '../hooks/use-number-record';
import { useWords } from '../hooks/use-words';
import { Button } from '../ui/button';
import { Loaded } from '../ui/loaded';
import { TextField } from '../ui/text-field';

export function RidersPage(): ReactNode {
  const { t } = useWords();
  const [sought, setSought] = useState<string | null>(null);
  const lookup = useNumberRecord(sought);
  const { register, handleSubmit, formState } = useForm({
    resolver: zodResolver(FIND_RIDER.request),
  });

  const find = handleSubmit(({ phone }) => {
    if (phone === sought) void lookup.refetch();
    else setSought(phone);
  });

  return (
    <div className="page narrow">
      <div>
        <h1>{t('console:riders.title')}</h1>
        <p className="muted">{t('console:riders.hint')}</p>
      </div>
      <form role="search" className="field-and-button" onSubmit={find}>
        <TextField
          label={t('console:riders.phone')}
          type="tel"
          problem={formState.errors.phone}
          {...register('phone')}
        />
        <Button type="submit">{t('console:riders.find')}</Button>
      </form>
      {sought && (
        <Loaded query={lookup}>
          {(record) => <RiderCard key={record.phone} record={record} />}
        </Loaded>
      )}
    </div>
  );
}
