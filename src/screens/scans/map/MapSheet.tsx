import BottomSheet, {
  useBottomSheet,
  type BottomSheetBackgroundProps,
  type BottomSheetProps,
} from '@gorhom/bottom-sheet';
import { useFocusEffect } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, View } from 'react-native';

import { IconButton } from '@/components/ui';
import { createThemedStyles, radii, shadows, spacing } from '@/theme';

export const SHEET_HANDLE_HEIGHT = spacing.xxl;

/** A sheet over the map. It opens when it mounts; Android's back key and a drag close it. */
export function MapSheet(props: BottomSheetProps) {
  const sheetRef = useRef<BottomSheet>(null);

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        sheetRef.current?.close();
        return true;
      });
      return () => subscription.remove();
    }, []),
  );

  return (
    <BottomSheet
      ref={sheetRef}
      enablePanDownToClose
      // The defaults make the sheet one element with an English label, which hides its content.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      {...props}
    />
  );
}

export function SheetCloseButton() {
  const { t } = useTranslation();
  const { close } = useBottomSheet();
  return (
    <IconButton icon={X} label={t('common.close')} color="secondaryText" onPress={() => close()} />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function SheetHandle() {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.dragIndicator} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.sheet,
    pointerEvents: 'none',
  },
  handle: { height: SHEET_HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  dragIndicator: {
    width: 36,
    height: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.strongBorder,
  },
}));
