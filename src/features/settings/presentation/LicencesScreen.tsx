import { type ReactElement, useState } from 'react';

import { CardList } from '@/components/CardList';
import { useSheet } from '@/components/hooks/useSheet';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { t } from '@/infrastructure/localization/translate';

import { type LicenceNotice, loadLicenceNotices } from '../data/loadLicenceNotices';

export function LicencesScreen(): ReactElement {
  const sheet = useSheet();
  const [selectedNotice, setSelectedNotice] = useState<LicenceNotice | null>(null);

  function openNotice(notice: LicenceNotice): void {
    setSelectedNotice(notice);
    sheet.open();
  }

  return (
    <>
      <CardList
        header={<Text color="secondaryText">{t('about.licencesIntroduction')}</Text>}
        sections={[{ items: loadLicenceNotices() }]}
        renderRow={(notice) => (
          <ListRow
            title={notice.id}
            titleVariant="body"
            subtitle={notice.licence}
            onPress={() => openNotice(notice)}
          />
        )}
      />
      {selectedNotice && (
        <Sheet controller={sheet} title={selectedNotice.id}>
          <NoticeText notice={selectedNotice} />
        </Sheet>
      )}
    </>
  );
}

/** One `Text` per paragraph, because iOS does not draw a text view that is many screens tall. */
function NoticeText({ notice }: { notice: LicenceNotice }): ReactElement[] {
  const text = notice.text ?? t('about.licenceWithoutText', { licence: notice.licence });
  return text.split('\n\n').map((paragraph, index) => (
    <Text key={index} variant="small">
      {paragraph}
    </Text>
  ));
}
