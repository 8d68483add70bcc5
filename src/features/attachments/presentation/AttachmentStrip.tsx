import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '@/components/hooks/useIsLargeText';
import { Note } from '@/components/Note';
import { Touchable } from '@/components/Touchable';
import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { t } from '@/infrastructure/localization/translate';
import { spacing } from '@/infrastructure/theme/metrics';
import { useLedgerQuery } from '@/ledger/useLedger';

import { AddAttachmentButton } from './AddAttachmentButton';
import { AttachmentThumbnail } from './AttachmentThumbnail';
import { listAttachments } from '../data/listAttachments';
import type { AttachmentTarget } from '../domain/attachmentTarget';

interface AttachmentStripProps {
  target: AttachmentTarget;
  /** Shown beside the thumbnails, or below them when they leave too little room. */
  children?: ReactNode;
}

/** The target's attachments, which open in the viewer, and a button that adds more at once. */
export function AttachmentStrip({ target, children }: AttachmentStripProps): ReactElement {
  const navigation = useNavigation();
  const home = useCurrentHome();
  const attachments = useLedgerQuery(listAttachments, home.id, target);
  const isLargeText = useIsLargeText();
  const isEmpty = attachments.length === 0;

  if (isEmpty && home.isReadOnly) return <Note icon="paperclip">{t('attachments.none')}</Note>;
  return (
    <View style={styles.strip}>
      {attachments.map((attachment, index) => (
        <Touchable
          key={attachment.id}
          aria-label={t('attachments.position', { number: index + 1, total: attachments.length })}
          onPress={() =>
            navigation.navigate('AttachmentViewer', { target, attachmentId: attachment.id })
          }
        >
          <AttachmentThumbnail attachment={attachment} />
        </Touchable>
      ))}
      {!home.isReadOnly && <AddAttachmentButton target={target} isWide={isEmpty} />}
      {children && !isEmpty ? (
        <View style={isLargeText ? styles.below : styles.aside}>{children}</View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.small },
  aside: { flexGrow: 1, flexBasis: 180, paddingLeft: spacing.tiny },
  below: { width: '100%' },
});
