import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { PickerSource } from '@/features/attachments/presentation/pickAttachmentFiles';
import { SOURCE_ICONS } from '@/features/attachments/presentation/SourceRow';
import { t } from '@/infrastructure/localization/translate';
import { spacing } from '@/infrastructure/theme/metrics';
import { createThemedStyles } from '@/infrastructure/theme/useTheme';

interface ShutterRowProps {
  canTakePhoto: boolean;
  onTakePhoto: () => void;
  onPick: (source: PickerSource) => void;
}

const SHUTTER_SIZE = 76;

/** The shutter, between the buttons for the photo library and Files. */
export function ShutterRow({ canTakePhoto, onTakePhoto, onPick }: ShutterRowProps): ReactElement {
  const styles = useStyles();

  function renderSource(source: PickerSource): ReactElement {
    return (
      <Touchable
        aria-label={t(`attachments.source.${source}`)}
        onPress={() => onPick(source)}
        style={styles.source}
      >
        <IconTile name={SOURCE_ICONS[source]} />
        <Text variant="caption" color="secondaryText" maxFontSizeMultiplier={1.4}>
          {t(`capture.${source}`)}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={styles.row}>
      {renderSource('library')}
      <Touchable
        aria-label={t('capture.shutter')}
        disabled={!canTakePhoto}
        onPress={() => onTakePhoto()}
        style={styles.shutterRing}
      >
        <View style={styles.shutter} />
      </Touchable>
      {renderSource('files')}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-around' },
  source: { width: SHUTTER_SIZE, alignItems: 'center', gap: 2 },
  shutterRing: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.tiny,
    borderRadius: SHUTTER_SIZE / 2,
    borderWidth: 3,
    borderColor: colors.primary,
  },
  shutter: { flex: 1, borderRadius: SHUTTER_SIZE / 2, backgroundColor: colors.primary },
}));
