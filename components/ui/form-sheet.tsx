import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './button';
import { ErrorBanner } from './error-banner';
import { Sheet } from './sheet';

type Props = Omit<ComponentProps<typeof Sheet>, 'footer'> & {
  progress: { isPending: boolean; error: Error | null };
  onSave: () => void;
};

/** A sheet of fields over one Save button. */
export function FormSheet({ progress, onSave, ...sheet }: Props): ReactNode {
  const { t } = useTranslation();
  const footer = (
    <>
      <ErrorBanner error={progress.error} />
      <Button label={t('common.save')} busy={progress.isPending} onPress={onSave} />
    </>
  );
  return <Sheet {...sheet} footer={footer} />;
}
