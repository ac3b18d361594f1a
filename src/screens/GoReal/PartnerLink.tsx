import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ChoiceRow, Text } from '@/components/common';
import { useConfig } from '@/hooks/app/useConfig';
import { useIsOnline } from '@/hooks/app/useDeviceState';
import { useOpenWebPage } from '@/hooks/app/useOpenWebPage';
import { spacing } from '@/theme';

/** The disclaimer, and the button that it enables. */
export function PartnerLink() {
  const { t } = useTranslation();
  const partnerUrl = useConfig().partner_broker_url;
  const openWebPage = useOpenWebPage();
  const isOnline = useIsOnline();
  const [isAccepted, setIsAccepted] = useState(false);

  function getButtonLabel(): string {
    if (!isOnline) return t('common.offlineTitle');
    return t(isAccepted ? 'goReal.partner.open' : 'goReal.partner.acceptFirst');
  }

  return (
    <View style={styles.container}>
      <ChoiceRow
        role="checkbox"
        label={t('goReal.partner.disclaimer')}
        isChecked={isAccepted}
        onPress={() => setIsAccepted(!isAccepted)}
      />
      <Button
        icon="open-outline"
        label={getButtonLabel()}
        disabled={!isAccepted || !isOnline}
        onPress={() => openWebPage(partnerUrl)}
      />
      <Text variant="footnote" color="textTertiary" align="center" style={styles.disclosure}>
        {t('goReal.partner.disclosure')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: 'auto' },
  disclosure: { marginTop: spacing.sm },
});
