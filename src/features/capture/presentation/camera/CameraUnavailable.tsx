import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card, RowGroup } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { TaskProgress } from '@/components/TaskProgress';
import { Text } from '@/components/Text';
import { SourceRow } from '@/features/attachments/presentation/SourceRow';
import { t } from '@/infrastructure/localization/translate';
import { spacing } from '@/infrastructure/theme/metrics';

import { SavedPhotos } from './SavedPhotos';
import type { CaptureSession } from './useCaptureSession';

interface CameraUnavailableProps {
  cause: 'denied' | 'failed';
  session: CaptureSession;
  onResolve: () => void;
}

/** Says why there is no camera, and offers the other ways to add a receipt. */
export function CameraUnavailable({
  cause,
  session,
  onResolve,
}: CameraUnavailableProps): ReactElement {
  const hasPhotos = session.attachments.length > 0;
  return (
    <Screen footer={hasPhotos && <Button label={t('common.done')} onPress={session.finish} />}>
      <Card>
        <View style={styles.explanation}>
          <IconTile name="camera-off-outline" tone="warning" />
          <Text role="heading" variant="heading" align="center">
            {t(`capture.${cause}.title`)}
          </Text>
          <Text color="secondaryText" align="center">
            {t(`capture.${cause}.message`)}
          </Text>
        </View>
        <Button
          label={t(cause === 'denied' ? 'capture.denied.openSettings' : 'common.tryAgain')}
          onPress={onResolve}
        />
      </Card>
      <SavedPhotos session={session} />
      {session.saving ? (
        <TaskProgress title={t('capture.saving')} {...session.saving} />
      ) : (
        <Section title={t('capture.otherSources')}>
          <RowGroup>
            <SourceRow source="library" onPress={() => session.pickFiles('library')} />
            <SourceRow source="files" onPress={() => session.pickFiles('files')} />
            {session.enterManually && (
              <ListRow
                icon="pencil-outline"
                title={t('capture.manual')}
                subtitle={t('capture.manualHint')}
                onPress={session.enterManually}
              />
            )}
          </RowGroup>
        </Section>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  explanation: { alignItems: 'center', gap: spacing.small, paddingVertical: spacing.small },
});
