import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { t } from '@/infrastructure/localization/translate';
import { radius, spacing } from '@/infrastructure/theme/metrics';

import { ExplanationRow } from './ExplanationRow';

const PRIVACY_TOPICS = [
  { key: 'noAccount', icon: 'incognito' },
  { key: 'storage', icon: 'cellphone-lock' },
  { key: 'sharing', icon: 'account-multiple-outline' },
] as const;

export function AboutScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen>
      <View style={styles.identity}>
        <Image source={require('../../../../assets/icon.png')} alt="" style={styles.icon} />
        <Text role="heading" variant="title">
          Stomme
        </Text>
        <Text color="secondaryText" align="center">
          {t('about.tagline')}
        </Text>
        <Text variant="caption" color="secondaryText">
          {t('about.version', { version: Constants.expoConfig?.version ?? '' })}
        </Text>
      </View>
      <Section title={t('about.privacy.title')}>
        <RowGroup>
          {PRIVACY_TOPICS.map(({ key, icon }) => (
            <ExplanationRow
              key={key}
              icon={icon}
              title={t(`about.privacy.${key}`)}
              text={t(`about.privacy.${key}Text`)}
            />
          ))}
        </RowGroup>
      </Section>
      <RowGroup>
        <ExplanationRow
          icon="scale-balance"
          title={t('about.noAdvice')}
          text={t('about.noAdviceText')}
        />
        <ListRow
          icon="license"
          title={t('about.licences')}
          titleVariant="body"
          onPress={() => navigation.navigate('Licences')}
        />
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.tiny, paddingVertical: spacing.small },
  icon: { width: 88, height: 88, marginBottom: spacing.small, borderRadius: radius.sheet },
});
