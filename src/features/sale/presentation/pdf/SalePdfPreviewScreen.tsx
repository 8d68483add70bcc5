import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Chip, ChipScroller } from '@/components/Chip';
import { Footer, FooterCaption } from '@/components/Footer';
import { useAction } from '@/components/hooks/useAction';
import { SaveAllButton } from '@/features/export/presentation/SaveAllButton';
import { t } from '@/infrastructure/localization/translate';
import { useServices } from '@/infrastructure/services/useServices';
import { spacing } from '@/infrastructure/theme/metrics';

import type { SalePdf } from '../../data/pdf/createSalePdf';

export function SalePdfPreviewScreen({ route }: StaticScreenProps<{ pdf: SalePdf }>): ReactElement {
  const { volumeUris, problemCount } = route.params.pdf;
  const navigation = useNavigation();
  const { files, PdfViewer, shareFile } = useServices();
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
  return (
    <View style={styles.screen}>
      {(hasVolumes || problemCount > 0) && (
        <View style={styles.header}>
          {problemCount > 0 && (
            <Banner
              title={t('sale.pdf.problems', { count: problemCount })}
              message={t('sale.pdf.problemsMessage')}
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
        {hasVolumes && <SaveAllButton uris={volumeUris} />}
        <Button
          variant={hasVolumes ? 'plain' : 'primary'}
          icon="export-variant"
          label={
            hasVolumes
              ? t('sale.pdf.shareVolume', { number: volumeIndex + 1, total })
              : t('sale.pdf.share')
          }
          isBusy={share.isBusy}
          onPress={share.run}
        />
      </Footer>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { gap: spacing.small, paddingHorizontal: spacing.margin, paddingVertical: spacing.small },
});
