import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Chip, ChipScroller } from '@/components/Chip';
import { Footer, FooterCaption } from '@/components/Footer';
import { useAction } from '@/components/hooks/useAction';
import { useDialogs } from '@/components/hooks/useDialogs';
import { useScreenHeader } from '@/components/hooks/useScreenHeader';
import { SaveAllButton } from '@/features/export/presentation/SaveAllButton';
import { t } from '@/infrastructure/localization/translate';
import { useServices } from '@/infrastructure/services/useServices';
import { spacing } from '@/infrastructure/theme/metrics';

import type { SalePdf } from '../../data/pdf/createSalePdf';

export function SalePdfPreviewScreen({ route }: StaticScreenProps<{ pdf: SalePdf }>): ReactElement {
  const { volumeUris, problemCount } = route.params.pdf;
  const navigation = useNavigation();
  const { files, PdfViewer, shareFile } = useServices();
  const { showMessage } = useDialogs();
  const [volumeIndex, setVolumeIndex] = useState(0);
  const uri = volumeUris[volumeIndex] ?? '';
  const share = useAction(() => shareFile(uri));
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        for (const volumeUri of volumeUris) files.deleteTemporaryFile(volumeUri);
      }),
    [navigation, files, volumeUris],
  );

  const total = volumeUris.length;
  const hasVolumes = total > 1;
  const shareLabel = t('sale.pdf.shareVolume', { number: volumeIndex + 1, total });
  useScreenHeader(
    t('sale.pdf.previewTitle'),
    hasVolumes ? { icon: 'export-variant', label: shareLabel, onPress: share.run } : null,
  );
  const problemsTitle = t('sale.pdf.problems', { count: problemCount });
  return (
    <View style={styles.screen}>
      {(hasVolumes || problemCount > 0) && (
        <View style={styles.header}>
          {problemCount > 0 && (
            <Banner
              title={problemsTitle}
              onPress={() => void showMessage(problemsTitle, t('sale.pdf.problemsMessage'))}
            />
          )}
          {hasVolumes && (
            <ChipScroller>
              {volumeUris.map((volumeUri, index) => (
                <Chip
                  key={volumeUri}
                  label={t('sale.pdf.volume', { number: index + 1 })}
                  isSelected={index === volumeIndex}
                  onPress={() => setVolumeIndex(index)}
                />
              ))}
            </ChipScroller>
          )}
        </View>
      )}
      <PdfViewer key={uri} uri={uri} />
      <Footer>
        <FooterCaption>
          {hasVolumes ? t('sale.pdf.volumesNote', { total }) : t('sale.pdf.keepNote')}
        </FooterCaption>
        {hasVolumes ? (
          <SaveAllButton uris={volumeUris} />
        ) : (
          <Button
            icon="export-variant"
            label={t('sale.pdf.share')}
            isBusy={share.isBusy}
            onPress={share.run}
          />
        )}
      </Footer>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { gap: spacing.small, paddingHorizontal: spacing.margin, paddingVertical: spacing.small },
});
