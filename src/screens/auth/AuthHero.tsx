import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { LuggageScene } from '@/components/shared/LuggageScene';
import { Gradient, Icon, Illustration, Rings, Text, Touchable } from '@/components/ui';
import { LANGUAGE_NAMES, useLanguageChoice } from '@/hooks/useLanguageChoice';
import { gradients, iconSizes, radii, sizes, spacing } from '@/theme';

/** Below this window height the hero is a bar, so that the form needs no scrolling. */
const MIN_HEIGHT_FOR_SCENE = 700;
const SCENE_WIDTH = { min: 140, max: 320 };
const SCENE_ASPECT_RATIO = 1.8;
/** The rings' diameter relative to the scene's width. Larger rings lower the tagline's contrast. */
const RINGS_SCALE = 1.2;

/** The brand on its gradient. It takes the height that the form leaves. */
export function AuthHero() {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const hasScene = height >= MIN_HEIGHT_FOR_SCENE;

  return (
    <View style={styles.hero}>
      <Gradient colors={gradients.brand} />
      <View style={[styles.brand, hasScene && styles.centeredBrand]}>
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
      {hasScene && <FittedScene />}
      <LanguageSwitch />
    </View>
  );
}

/** Shrinks when a notice or large text makes the form taller, and disappears when too small. */
function FittedScene() {
  const [availableHeight, setAvailableHeight] = useState(0);
  const width = Math.min(availableHeight * SCENE_ASPECT_RATIO, SCENE_WIDTH.max);
  return (
    <View
      style={styles.sceneArea}
      onLayout={(event) => setAvailableHeight(event.nativeEvent.layout.height)}
    >
      {width >= SCENE_WIDTH.min && (
        <>
          <View style={[styles.layer, { bottom: (-width * RINGS_SCALE) / 2 }]}>
            <Rings size={width * RINGS_SCALE} color="onPrimary" />
          </View>
          {/* The illustrations have a transparent margin below their wheels. */}
          <View style={[styles.layer, { bottom: -width * 0.03 }]}>
            <LuggageScene width={width} isOnBrandColor />
          </View>
        </>
      )}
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
      <Icon icon={Languages} size={iconSizes.m} color="onPrimary" />
      <Text variant="label" color="onPrimary" maxFontSizeMultiplier={1.4}>
        {LANGUAGE_NAMES[otherLanguage]}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The form's rounded corners overlap the bottom padding.
  hero: { flexGrow: 1, paddingBottom: radii.sheet, overflow: 'hidden' },
  brand: {
    gap: spacing.xxs,
    paddingTop: spacing.m,
    paddingBottom: spacing.l,
    paddingHorizontal: spacing.xxxl,
  },
  centeredBrand: { alignItems: 'center', paddingTop: sizes.touchTarget },
  wordmark: { flexDirection: 'row', alignItems: 'center', gap: spacing.s },
  sceneArea: { flexGrow: 1 },
  layer: { position: 'absolute', alignSelf: 'center' },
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
