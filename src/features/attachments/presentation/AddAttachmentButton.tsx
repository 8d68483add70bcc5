import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { RowGroup } from '@/components/Card';
import { useSheet } from '@/components/hooks/useSheet';
import { useTask } from '@/components/hooks/useTask';
import { Icon } from '@/components/Icon';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { t } from '@/infrastructure/localization/translate';
import { useServices } from '@/infrastructure/services/useServices';
import { radius, spacing } from '@/infrastructure/theme/metrics';
import { createThemedStyles, useColors } from '@/infrastructure/theme/useTheme';

import { THUMBNAIL_SIZE } from './AttachmentThumbnail';
import { pickAttachmentFiles, type PickerSource } from './pickAttachmentFiles';
import { SourceRow } from './SourceRow';
import { useFileSaver } from './useFileSaver';
import type { AttachmentTarget } from '../domain/attachmentTarget';

interface AddAttachmentButtonProps {
  target: AttachmentTarget;
  /** A full-width button with text, instead of a tile beside the thumbnails. */
  isWide: boolean;
}

export function AddAttachmentButton({ target, isWide }: AddAttachmentButtonProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const navigation = useNavigation();
  const { pickers } = useServices();
  const sheet = useSheet();
  const { saveFiles } = useFileSaver(useCurrentHome().id);
  const addFiles = useTask(async (task, source: PickerSource) => {
    await saveFiles(target, await pickAttachmentFiles(pickers, source), task);
  });

  return (
    <>
      <Touchable
        aria-label={t(isWide ? 'attachments.addFirst' : 'attachments.add')}
        aria-busy={addFiles.isBusy}
        disabled={addFiles.isBusy}
        onPress={sheet.open}
        style={[styles.button, isWide ? styles.wide : THUMBNAIL_SIZE]}
      >
        {addFiles.isBusy ? (
          <ActivityIndicator color={colors.primary} aria-hidden />
        ) : (
          <Icon name={isWide ? 'camera-plus-outline' : 'plus'} size={24} />
        )}
        {isWide && (
          <View style={styles.texts}>
            <Text variant="strong" color="primary">
              {t('attachments.addFirst')}
            </Text>
            <Text variant="caption" color="secondaryText">
              {t('attachments.addFirstHint')}
            </Text>
          </View>
        )}
      </Touchable>
      <Sheet controller={sheet} title={t('attachments.add')}>
        <RowGroup>
          <SourceRow
            source="camera"
            onPress={() => sheet.closeAndRun(() => navigation.navigate('Capture', { target }))}
          />
          <SourceRow
            source="library"
            onPress={() => sheet.closeAndRun(() => addFiles.run('library'))}
          />
          <SourceRow
            source="files"
            onPress={() => sheet.closeAndRun(() => addFiles.run('files'))}
          />
        </RowGroup>
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gap,
    borderRadius: radius.field,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.secondaryText,
  },
  wide: { width: '100%', padding: spacing.gap },
  texts: { flexShrink: 1 },
}));
