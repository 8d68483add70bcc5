import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Footer } from '@/components/Footer';
import { useAction } from '@/components/hooks/useAction';
import { useDialogs } from '@/components/hooks/useDialogs';
import { IconButton } from '@/components/IconButton';
import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { t } from '@/infrastructure/localization/translate';
import { useServices } from '@/infrastructure/services/useServices';
import { MIN_TOUCH_SIZE } from '@/infrastructure/theme/metrics';
import { createThemedStyles } from '@/infrastructure/theme/useTheme';
import type { Attachment } from '@/ledger/records';
import { useLedger } from '@/ledger/useLedger';

import { copyAttachmentFile } from '../../data/copyAttachmentFile';
import { deleteAttachment } from '../../data/deleteAttachment';
import { useAttachmentUri } from '../useAttachmentUri';
import { MissingFile } from './MissingFile';
import { ZoomablePhoto } from './ZoomablePhoto';

interface AttachmentPageProps {
  attachment: Attachment;
  /** Shown in the toolbar, between the share and delete buttons. */
  children: ReactNode;
}

/** One attachment above its toolbar. */
export function AttachmentPage({ attachment, children }: AttachmentPageProps): ReactElement {
  const styles = useStyles();
  const services = useServices();
  const ledger = useLedger();
  const home = useCurrentHome();
  const { askConfirmation } = useDialogs();
  const uri = useAttachmentUri(attachment);

  const share = useAction(async () => {
    if (uri === null) return;
    await services.shareFile(await copyAttachmentFile(services.files, attachment, uri));
  });

  const remove = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: t('attachments.viewer.deleteTitle'),
      message: t('attachments.viewer.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteAttachment(ledger, services, home.id, attachment);
  });

  function renderFile(): ReactElement {
    if (uri === null) return <MissingFile attachment={attachment} />;
    if (attachment.kind === 'pdf') return <services.PdfViewer uri={uri} />;
    return <ZoomablePhoto uri={uri} />;
  }

  return (
    <>
      <View key={attachment.id} style={styles.file}>
        {renderFile()}
      </View>
      <Footer>
        <View style={styles.toolbar}>
          <IconButton
            icon="export-variant"
            label={t('attachments.viewer.share')}
            isDisabled={uri === null || share.isBusy}
            onPress={share.run}
          />
          {children}
          <View style={styles.deleteSlot}>
            {!home.isReadOnly && (
              <IconButton
                icon="trash-can-outline"
                color="error"
                label={t('attachments.viewer.delete')}
                onPress={remove.run}
              />
            )}
          </View>
        </View>
      </Footer>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  file: { flex: 1, backgroundColor: colors.input },
  toolbar: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  deleteSlot: { width: MIN_TOUCH_SIZE },
}));
