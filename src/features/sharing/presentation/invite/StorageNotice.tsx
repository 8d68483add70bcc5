import { type ReactElement, useEffect, useState } from 'react';

import { Banner } from '@/components/Banner';
import { t } from '@/infrastructure/localization/translate';
import { useServices } from '@/infrastructure/services/useServices';

/** What the user must know before a home first leaves their own devices. */
export function StorageNotice({ homeName }: { homeName: string }): ReactElement {
  const { cloudFiles } = useServices();
  const [isCloudAvailable, setIsCloudAvailable] = useState(true);
  useEffect(() => {
    cloudFiles.isAvailable().then(setIsCloudAvailable, () => setIsCloudAvailable(false));
  }, [cloudFiles]);

  return (
    <>
      <Banner
        tone="info"
        icon="server-outline"
        title={t('sharing.invite.notice.title')}
        message={t('sharing.invite.notice.message', { name: homeName })}
      />
      {!isCloudAvailable && (
        <Banner
          icon="cloud-off-outline"
          title={t('sharing.invite.cloudOff.title')}
          message={t('sharing.invite.cloudOff.message')}
        />
      )}
    </>
  );
}
