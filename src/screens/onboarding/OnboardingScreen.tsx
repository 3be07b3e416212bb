import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProfileFields } from '@/components/shared/account/ProfileFields';
import { ScanNotificationsRow } from '@/components/shared/account/ScanNotificationsRow';
import { FailureNotice } from '@/components/shared/forms/FailureNotice';
import { SubmitFooter } from '@/components/shared/forms/SubmitFooter';
import { Screen } from '@/components/shared/Screen';
import { Button, Card, Illustration, SegmentedControl, Text } from '@/components/ui';
import { useLanguageChoice } from '@/hooks/useLanguageChoice';
import { useSignOutPrompt } from '@/hooks/useSignOutPrompt';
import { useRejectedOperations } from '@/store';
import { spacing } from '@/theme';

import { useOnboardingForm } from './useOnboardingForm';

const LOGO_SIZE = 40;

export function OnboardingScreen() {
  const { t } = useTranslation();
  const { form, permission } = useOnboardingForm();
  const languageChoice = useLanguageChoice();
  const confirmSignOut = useSignOutPrompt();
  // The profile is a queued write, and its rejection brings the user back to this screen.
  const [rejectedEntry] = useRejectedOperations('account');

  return (
    <Screen footer={<SubmitFooter form={form} label={t('onboarding.continue')} />}>
      <View style={styles.topBar}>
        <Illustration name="logo" size={LOGO_SIZE} />
        <SegmentedControl {...languageChoice} />
      </View>
      <View style={styles.titles}>
        <Text role="heading" variant="pageTitle">
          {t('onboarding.title')}
        </Text>
        <Text color="secondaryText">{t('onboarding.subtitle')}</Text>
      </View>
      <FailureNotice code={rejectedEntry?.rejection.code ?? null} />
      <ProfileFields form={form} />
      <Card>
        <ScanNotificationsRow
          permission={permission}
          subtitle={t(
            permission === 'granted' ? 'onboarding.alertsGranted' : 'onboarding.alertsPrompt',
          )}
        />
      </Card>
      <Button
        label={t('onboarding.switchAccount')}
        variant="ghost"
        shape="compact"
        onPress={confirmSignOut}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  topBar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  titles: { gap: spacing.xxs },
});
