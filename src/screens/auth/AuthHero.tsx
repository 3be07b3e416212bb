import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { LuggageScene } from '@/components/shared/LuggageScene';
import { Gradient, Icon, Illustration, Rings, Text, Touchable } from '@/components/ui';
import { LANGUAGE_NAMES, useLanguageChoice } from '@/hooks/useLanguageChoice';
import { gradients, radii, spacing } from '@/theme';

/** Below this window height the form needs the space of the luggage scene. */
const MIN_HEIGHT_FOR_SCENE = 720;
const SCENE_WIDTH = 290;
const RINGS_SIZE = 560;

/** The brand on its gradient. It takes the height that the form leaves. */
export function AuthHero() {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const hasScene = height >= MIN_HEIGHT_FOR_SCENE;

  return (
    <View style={[styles.hero, !hasScene && styles.compactHero]}>
      <Gradient colors={gradients.brand} />
      <View style={styles.rings}>
        <Rings size={RINGS_SIZE} color="onPrimary" />
      </View>
      <View style={hasScene ? styles.centeredBrand : styles.compactBrand}>
        <View style={styles.wordmark}>
          <Illustration name="logo-inverse" size={hasScene ? 48 : 36} />
          <Text variant={hasScene ? 'display' : 'pageTitle'} color="onPrimary">
            Revoir
          </Text>
        </View>
        <Text variant="body" weight="medium" color="onPrimary">
          {t('common.tagline')}
        </Text>
      </View>
      {hasScene && (
        <View style={styles.scene}>
          <LuggageScene width={SCENE_WIDTH} isOnBrandColor />
        </View>
      )}
      <LanguageSwitch />
    </View>
  );
}

function LanguageSwitch() {
  const { value, onChange } = useLanguageChoice();
  const otherLanguage = value === 'en' ? 'fr' : 'en';
  return (
    <Touchable
      accessibilityLanguage={otherLanguage}
      onPress={() => onChange(otherLanguage)}
      style={styles.languageSwitch}
    >
      <Icon icon={Languages} size={16} color="onPrimary" />
      <Text variant="label" color="onPrimary" maxFontSizeMultiplier={1.4}>
        {LANGUAGE_NAMES[otherLanguage]}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The form's rounded corners overlap the bottom padding.
  hero: { flexGrow: 1, paddingBottom: radii.sheet, overflow: 'hidden' },
  compactHero: { paddingBottom: radii.sheet + spacing.xl },
  rings: { position: 'absolute', alignSelf: 'center', bottom: radii.sheet - RINGS_SIZE / 2 },
  centeredBrand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingTop: spacing.xxxl + spacing.m,
    paddingBottom: spacing.l,
    paddingHorizontal: spacing.xxxl,
  },
  compactBrand: { gap: spacing.xxs, paddingTop: spacing.m, paddingHorizontal: spacing.xxxl },
  wordmark: { flexDirection: 'row', alignItems: 'center', gap: spacing.s },
  // The illustrations have a transparent margin below their wheels.
  scene: { alignItems: 'center', marginBottom: -spacing.m },
  languageSwitch: {
    position: 'absolute',
    top: 0,
    end: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.s,
    paddingHorizontal: spacing.xl,
  },
});
