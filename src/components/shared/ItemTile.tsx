import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import type { Item } from '@/api/types';
import { Illustration } from '@/components/ui';
import { usePhotoUri } from '@/store';
import { getItemColor, getItemTileColor, radii, useTheme } from '@/theme';

const ILLUSTRATION_SCALE = 0.82;

interface ItemTileProps {
  item: Pick<Item, 'type' | 'colour' | 'photoId'>;
  size: number;
  isRound?: boolean;
}

/** The item's photo, or its type drawn in its colour. Decorative: the name is always beside it. */
export function ItemTile({ item, size, isRound = false }: ItemTileProps) {
  const { isDark } = useTheme();
  const photoUri = usePhotoUri(item);
  const cornerRadius = size > 48 ? radii.itemTile : radii.smallTile;
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: isRound ? radii.pill : cornerRadius,
          backgroundColor: getItemTileColor(item.colour, isDark),
        },
      ]}
    >
      {photoUri ? (
        <Image source={photoUri} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      ) : (
        <Illustration
          name={item.type}
          size={size * ILLUSTRATION_SCALE}
          color={getItemColor(item.colour)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
