import { zodResolver } from '@hookform/resolvers/zod';
import { type Control, useForm } from 'react-hook-form';

import { type NameForm, nameFormSchema } from '@/domain/name';
import type { ProfileChanges } from '@/services/profile';

import type { Mutation } from './use-call';
import { useSaveProfile, useUser } from './use-profile';

type NameEditing = {
  control: Control<NameForm>;
  isDirty: boolean;
  saving: Mutation<ProfileChanges>;
  submit: () => void;
};

/** A name left as it was needs no network. */
export function useNameForm(onSaved: () => void): NameEditing {
  const { name } = useUser();
  const { control, handleSubmit, formState } = useForm<NameForm>({
    resolver: zodResolver(nameFormSchema),
    defaultValues: { name },
  });
  const saving = useSaveProfile();

  const submit = handleSubmit((changes) => {
    if (saving.isIdle && changes.name === name) onSaved();
    else saving.mutate(changes, { onSuccess: onSaved });
  });
  return { control, isDirty: formState.isDirty, saving, submit };
}
