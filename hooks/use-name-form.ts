import { zodResolver } from '@hookform/resolvers/zod';
import { type Control, useForm } from 'react-hook-form';

import { type NameForm, nameFormSchema } from '@/domain/name';

import { useSaveProfile, useUser } from './use-profile';

type NameEditing = {
  control: Control<NameForm>;
  submit: () => void;
  isSaving: boolean;
  error: Error | null;
};

export function useNameForm(onSaved: () => void): NameEditing {
  const { name } = useUser();
  const { control, handleSubmit } = useForm<NameForm>({
    resolver: zodResolver(nameFormSchema),
    defaultValues: { name },
  });
  const { mutate, isPending, error } = useSaveProfile();

  const submit = handleSubmit((changes) => mutate(changes, { onSuccess: onSaved }));
  return { control, submit, isSaving: isPending, error };
}
