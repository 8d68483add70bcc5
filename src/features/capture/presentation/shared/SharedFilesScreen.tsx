import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useLayoutEffect, useState } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { Note } from '@/components/Note';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { TaskProgress } from '@/components/TaskProgress';
import { useHomeSelection } from '@/features/homes/presentation/CurrentHomeProvider';
import { t } from '@/infrastructure/localization/translate';

import { ReceivingHome } from './ReceivingHome';
import { SharedFileList } from './SharedFileList';
import { type SharedFiles, useSharedFiles } from './useSharedFiles';

/** Lists what another app has shared, and saves it as receipts or hands it to Import. */
export function SharedFilesScreen(): ReactElement {
  const navigation = useNavigation();
  const { homes, currentHome } = useHomeSelection();
  const [chosenHomeId, setChosenHomeId] = useState(currentHome.id);
  const writableHomes = homes.filter((home) => !home.isReadOnly);
  const home = writableHomes.find(({ id }) => id === chosenHomeId) ?? writableHomes[0];
  const shared = useSharedFiles(home?.id ?? currentHome.id);
  const { files, documents, discard } = shared;

  useLayoutEffect(() => {
    navigation.setOptions({
      headerLeft: () => <IconButton icon="close" label={t('common.close')} onPress={discard} />,
    });
  }, [navigation, discard]);

  if (!home) {
    const addHome = (): void => navigation.navigate('HomeForm', {});
    return (
      <Screen footer={<Button label={t('capture.shared.addHome')} onPress={addHome} />}>
        <Banner
          title={t('capture.shared.noWritableHome')}
          message={t('capture.shared.noWritableHomeMessage')}
        />
        <SharedFileList files={files} />
      </Screen>
    );
  }
  return (
    <Screen footer={<MainButton shared={shared} />}>
      {homes.length > 1 && (
        <ReceivingHome home={home} writableHomes={writableHomes} onChange={setChosenHomeId} />
      )}
      <SharedFileList files={files} />
      {/* The share extension can end before a slow file has loaded, and does not report it. */}
      <Note>{t('capture.shared.missingFiles')}</Note>
      {files.length > 1 && files.length > documents.length && (
        <Note icon="file-table-outline">{t('capture.shared.spreadsheetsLater')}</Note>
      )}
      <OtherUse shared={shared} />
    </Screen>
  );
}

function MainButton({ shared }: { shared: SharedFiles }): ReactElement {
  const { files, documents, isSaving } = shared;
  const [firstFile] = files;
  if (shared.saving) return <TaskProgress title={t('capture.saving')} {...shared.saving} />;
  if (documents.length === 0 && firstFile) {
    const label = t('capture.shared.importSpreadsheet');
    return <Button label={label} onPress={() => shared.importFile(firstFile)} />;
  }
  const label = t('capture.shared.save', { count: documents.length });
  return <Button label={label} isBusy={isSaving} onPress={shared.saveSeparately} />;
}

function OtherUse({ shared }: { shared: SharedFiles }): ReactElement | null {
  const [firstDocument, secondDocument] = shared.documents;
  if (!firstDocument) return null;
  return (
    <Section title={t('capture.shared.otherUses')}>
      <RowGroup>
        {secondDocument ? (
          <ListRow
            icon="file-multiple-outline"
            title={t('capture.shared.saveAsOne')}
            subtitle={t('capture.shared.saveAsOneHint')}
            onPress={shared.saveAsOne}
          />
        ) : (
          <ListRow
            icon="table-arrow-down"
            title={t('capture.shared.importDocument')}
            subtitle={t('capture.shared.importDocumentHint')}
            onPress={() => shared.importFile(firstDocument)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
