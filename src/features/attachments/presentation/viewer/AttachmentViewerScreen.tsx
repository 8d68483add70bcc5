import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useScreenHeader } from '@/components/hooks/useScreenHeader';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { t } from '@/infrastructure/localization/translate';
import { spacing } from '@/infrastructure/theme/metrics';
import { useLedgerQuery } from '@/ledger/useLedger';

import { AttachmentPage } from './AttachmentPage';
import { listAttachments } from '../../data/listAttachments';
import type { AttachmentTarget } from '../../domain/attachmentTarget';

type Props = StaticScreenProps<{ target: AttachmentTarget; attachmentId: string }>;

export function AttachmentViewerScreen({ route }: Props): ReactElement | null {
  const navigation = useNavigation();
  const attachments = useLedgerQuery(listAttachments, useCurrentHome().id, route.params.target);
  const [selectedId, setSelectedId] = useState(route.params.attachmentId);
  // After a deletion, here or by sync, the first of the remaining attachments is shown.
  const index = Math.max(
    attachments.findIndex(({ id }) => id === selectedId),
    0,
  );
  const attachment = attachments[index];
  const previous = attachments[index - 1];
  const next = attachments[index + 1];
  const isEmpty = attachment === undefined;
  const title = attachment?.originalName || t('attachments.viewer.photo');

  useScreenHeader(title, null);
  useEffect(() => {
    if (isEmpty) navigation.goBack();
  }, [navigation, isEmpty]);

  if (isEmpty) return null;
  return (
    <AttachmentPage attachment={attachment}>
      {attachments.length > 1 && (
        <View style={styles.pager}>
          <IconButton
            icon="chevron-left"
            label={t('attachments.viewer.previous')}
            isDisabled={!previous}
            onPress={() => previous && setSelectedId(previous.id)}
          />
          <Text variant="label" isNumeric maxFontSizeMultiplier={1.4}>
            {t('attachments.viewer.position', { number: index + 1, total: attachments.length })}
          </Text>
          <IconButton
            icon="chevron-right"
            label={t('attachments.viewer.next')}
            isDisabled={!next}
            onPress={() => next && setSelectedId(next.id)}
          />
        </View>
      )}
    </AttachmentPage>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
});
