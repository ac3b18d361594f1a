import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  CardList,
  Column,
  Icon,
  type IconName,
  Row,
  SegmentedControl,
  Text,
} from '@/components/common';
import { Screen, ScrollContent, StackHeader } from '@/components/layout';
import type legal from '@/i18n/locales/en/legal.json';
import type { ScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme';

interface Section {
  name: keyof typeof legal.sections;
  icon: IconName;
}

const DOCUMENTS = ['rules', 'privacy'] as const;
const SECTIONS: Record<(typeof DOCUMENTS)[number], Section[]> = {
  rules: [
    { name: 'respect', icon: 'heart-outline' },
    { name: 'scams', icon: 'warning-outline' },
    { name: 'spam', icon: 'megaphone-outline' },
    { name: 'content', icon: 'eye-off-outline' },
    { name: 'advice', icon: 'school-outline' },
    { name: 'enforcement', icon: 'flag-outline' },
  ],
  privacy: [
    { name: 'storedData', icon: 'server-outline' },
    { name: 'visibility', icon: 'people-outline' },
    { name: 'retention', icon: 'time-outline' },
    { name: 'deviceStorage', icon: 'phone-portrait-outline' },
    { name: 'thirdParties', icon: 'share-social-outline' },
    { name: 'deletion', icon: 'trash-outline' },
  ],
};

export function LegalScreen({ route, navigation }: ScreenProps<'Legal'>) {
  const { t } = useTranslation();
  const { document } = route.params;

  return (
    <Screen header={<StackHeader title={t('legal.title')} />} offlineMessage={null}>
      <ScrollContent>
        <SegmentedControl
          options={DOCUMENTS.map((value) => ({ value, label: t(`legal.${value}.tab`) }))}
          value={document}
          onChange={(value) => navigation.setParams({ document: value })}
        />
        <Text role="heading" variant="title">
          {t(`legal.${document}.title`)}
        </Text>
        <Text color="textSecondary">{t(`legal.${document}.introduction`)}</Text>
        <CardList>
          {SECTIONS[document].map((section) => (
            <LegalSection key={section.name} {...section} />
          ))}
        </CardList>
      </ScrollContent>
    </Screen>
  );
}

function LegalSection({ name, icon }: Section) {
  const { t } = useTranslation();
  const { title, paragraphs } = t(`legal.sections.${name}`, { returnObjects: true });

  return (
    <Column gap="sm" style={styles.section}>
      <Row>
        <Icon name={icon} color="primary" />
        <Text role="heading" weight="semibold" grow>
          {title}
        </Text>
      </Row>
      {paragraphs.map((paragraph) => (
        <Text key={paragraph} color="textSecondary">
          {paragraph}
        </Text>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ section: { paddingVertical: spacing.lg } });
