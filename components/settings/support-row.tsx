import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/ui/error-banner';
import { ListRow } from '@/components/ui/list-row';
import { localDigits } from '@/domain/locale';
import { useLocale } from '@/hooks/use-locale';
import { useSupport } from '@/hooks/use-support';

export function SupportRow(): ReactNode {
  const { t } = useTranslation();
  const { phone, call } = useSupport();

  return (
    <>
      <ListRow
        icon="call"
        title={t('settings.callSupport')}
        detail={localDigits(phone, useLocale())}
        onPress={call.mutate}
      />
      <ErrorBanner error={call.error} />
    </>
  );
}
