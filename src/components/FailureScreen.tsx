import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { t } from '@/infrastructure/localization/translate';
import { spacing } from '@/infrastructure/theme/metrics';
import { createThemedStyles } from '@/infrastructure/theme/useTheme';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface FailureScreenProps {
  title: string;
  message: string;
  onRetry: () => void;
}

export function FailureScreen({ title, message, onRetry }: FailureScreenProps): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      contentInsetAdjustmentBehavior="automatic"
      style={styles.screen}
      contentContainerStyle={styles.content}
    >
      <EmptyState icon="alert-outline" title={title} message={message}>
        <Button label={t('common.tryAgain')} onPress={onRetry} />
      </EmptyState>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1, padding: spacing.margin },
}));
