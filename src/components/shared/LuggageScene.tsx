import { StyleSheet, View } from 'react-native';

import { Illustration } from '@/components/ui';
import { itemColors } from '@/theme';

interface LuggageSceneProps {
  width: number;
  /** Picks colours that stand out on the brand gradient. */
  isOnBrandColor?: boolean;
}

/** A backpack, a suitcase and a bag side by side. */
export function LuggageScene({ width, isOnBrandColor = false }: LuggageSceneProps) {
  return (
    <View style={[styles.scene, { width }]}>
      <View style={{ marginEnd: -width * 0.17, marginBottom: width * 0.012 }}>
        <Illustration name="backpack" size={width * 0.4} color={itemColors.orange} />
      </View>
      <Illustration
        name="suitcase"
        size={width * 0.56}
        color={isOnBrandColor ? itemColors.yellow : itemColors.blue}
      />
      <View style={{ marginStart: -width * 0.15, marginBottom: width * 0.016 }}>
        <Illustration
          name="bag"
          size={width * 0.36}
          color={isOnBrandColor ? itemColors.white : itemColors.green}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center' },
});
