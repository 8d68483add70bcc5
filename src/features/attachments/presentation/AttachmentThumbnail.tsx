import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { radius } from '@/infrastructure/theme/metrics';
import { createThemedStyles } from '@/infrastructure/theme/useTheme';
import type { Attachment } from '@/ledger/records';

import { useAttachmentUri } from './useAttachmentUri';
import { usePdfThumbnail } from './usePdfThumbnail';

export const THUMBNAIL_SIZE = { width: 60, height: 76 };

interface AttachmentThumbnailProps {
  attachment: Pick<Attachment, 'kind' | 'sha256'>;
  size?: { width: number; height: number };
}

/** A decorative preview. The control around it carries the accessibility label. */
export function AttachmentThumbnail({
  attachment,
  size = THUMBNAIL_SIZE,
}: AttachmentThumbnailProps): ReactElement {
  const styles = useStyles();
  const fileUri = useAttachmentUri(attachment);
  const isPdf = attachment.kind === 'pdf';
  const pdfThumbnailUri = usePdfThumbnail(isPdf ? fileUri : null);
  const uri = isPdf ? pdfThumbnailUri : fileUri;
  const [damagedUri, setDamagedUri] = useState<string | null>(null);

  function renderIcon(name: IconName): ReactElement {
    return <Icon name={name} size={size.width / 2} color="link" />;
  }

  function renderContent(): ReactElement {
    if (fileUri === null) return renderIcon('cloud-download-outline');
    if (uri === null) return renderIcon('file-pdf-box');
    if (uri === damagedUri) return renderIcon('image-broken-variant');
    return (
      <Image
        source={{ uri }}
        alt=""
        recyclingKey={fileUri}
        contentPosition="top"
        // Decodes straight to the view's size, so the full bitmap is never in memory.
        enforceEarlyResizing
        cachePolicy="memory"
        onError={() => setDamagedUri(uri)}
        style={StyleSheet.absoluteFill}
      />
    );
  }

  return (
    <View aria-hidden style={[styles.frame, size]}>
      {renderContent()}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.tint,
  },
}));
