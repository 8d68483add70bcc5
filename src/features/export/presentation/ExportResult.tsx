import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { useAction } from '@/components/hooks/useAction';
import { ListRow } from '@/components/ListRow';
import { Note } from '@/components/Note';
import { joinDetails } from '@/infrastructure/localization/format';
import { t } from '@/infrastructure/localization/translate';
import { useServices } from '@/infrastructure/services/useServices';

import { formatByteCount } from './formatByteCount';
import { MissingFileList } from './MissingFileList';
import { SaveAllButton } from './SaveAllButton';
import type { ExportVolume, ZipExport } from '../data/createZipExport';

interface ExportResultProps {
  zipExport: ZipExport;
  /** Stands at the top. */
  children: ReactNode;
}

/** Offers the volumes for saving. The share sheet does not tell whether a file was saved. */
export function ExportResult({ zipExport, children }: ExportResultProps): ReactElement {
  const { volumes, missingPaths } = zipExport;
  const navigation = useNavigation();
  const { shareFile } = useServices();
  const [offeredUris, setOfferedUris] = useState<string[]>([]);
  const sharing = useAction(async ({ uri }: ExportVolume) => {
    await shareFile(uri);
    setOfferedUris((previousUris) => [...previousUris, uri]);
  });

  const total = volumes.length;
  const uris = volumes.map(({ uri }) => uri);
  const nextVolume = volumes.find(({ uri }) => !offeredUris.includes(uri));

  function renderFooter(): ReactElement {
    if (!nextVolume) return <Button label={t('common.done')} onPress={() => navigation.goBack()} />;
    if (total > 1) return <SaveAllButton uris={uris} onSaved={() => setOfferedUris(uris)} />;
    return (
      <Button
        icon="export-variant"
        label={t('export.result.save')}
        isBusy={sharing.isBusy}
        onPress={() => sharing.run(nextVolume)}
      />
    );
  }

  return (
    <MissingFileList files={missingPaths.map((path) => ({ path }))} footer={renderFooter()}>
      {children}
      <Banner
        tone="success"
        title={t('export.result.title')}
        message={t('export.result.message', { count: total })}
      />
      {missingPaths.length > 0 && (
        <Banner
          title={t('export.missingCount', { count: missingPaths.length })}
          message={t('export.result.missingMessage')}
        />
      )}
      <RowGroup>
        {volumes.map((volume, index) => {
          const isOffered = offeredUris.includes(volume.uri);
          return (
            <ListRow
              key={volume.uri}
              icon="folder-zip-outline"
              title={
                total > 1 ? t('export.volume', { number: index + 1, total }) : t('export.zip.title')
              }
              subtitle={joinDetails([
                formatByteCount(volume.byteCount),
                isOffered && t('export.result.saveAgain'),
              ])}
              trailingIcon="export-variant"
              onPress={() => sharing.run(volume)}
            />
          );
        })}
      </RowGroup>
      <Note icon="shield-lock-outline">{t('export.result.note')}</Note>
    </MissingFileList>
  );
}
