import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/IconButton';
import { t, type TranslationKey } from '@/infrastructure/localization/translate';

function CloseButton(): ReactElement {
  const navigation = useNavigation();
  return <IconButton icon="close" label={t('common.close')} onPress={navigation.goBack} />;
}

/** Options for a screen that slides in from the side and has a back button. */
export function createDetailOptions(titleKey: TranslationKey): () => NativeStackNavigationOptions {
  return () => ({ title: t(titleKey) });
}

/**
 * Options for a form that slides up and has a close button. It is pushed, not presented modally,
 * so that it can open any other screen.
 */
export function createFormOptions(titleKey: TranslationKey): () => NativeStackNavigationOptions {
  return () => ({
    title: t(titleKey),
    animation: 'slide_from_bottom',
    animationDuration: 280,
    gestureEnabled: false,
    headerBackVisible: false,
    headerLeft: () => <CloseButton />,
  });
}
