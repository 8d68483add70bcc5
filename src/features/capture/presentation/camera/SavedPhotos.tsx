import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { Text } from '@/components/Text';
import { AttachmentThumbnail } from '@/features/attachments/presentation/AttachmentThumbnail';
import { t } from '@/infrastructure/localization/translate';
import { MIN_TOUCH_SIZE, spacing } from '@/infrastructure/theme/metrics';

import type { CaptureSession } from './useCaptureSession';

const THUMBNAIL_SIZE = { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE };

/** The latest photo and the count so far, with a way to take the latest one back. */
export function SavedPhotos({ session }: { session: CaptureSession }): ReactElement | null {
  const count = session.attachments.length;
  const last = session.attachments.at(-1);
  const summary = t(session.mode === 'batch' ? 'capture.receiptCount' : 'capture.photoCount', {
    count,
  });

  useEffect(() => {
    if (count > 0) AccessibilityInfo.announceForAccessibility(summary);
  }, [count, summary]);

  if (!last) return null;
  return (
    <View style={styles.row}>
      <AttachmentThumbnail attachment={last} size={THUMBNAIL_SIZE} />
      <Text variant="strong" maxFontSizeMultiplier={1.4} style={styles.summary}>
        {summary}
      </Text>
      <Chip
        icon="undo"
        label={t('capture.undo')}
        accessibilityLabel={t('capture.undoLabel')}
        onPress={session.undoLast}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  summary: { flex: 1 },
});
