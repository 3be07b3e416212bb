import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import type { Item } from '@/api/types';
import { Illustration, Text } from '@/components/ui';
import type { AccuracyCircle } from '@/services/map/mapView';
import {
  createThemedStyles,
  getItemColor,
  getItemTileColor,
  lightColors,
  radii,
  spacing,
} from '@/theme';
import { getCoordinate, type LocatedScan } from '@/utils/scanLocation';

const PIN_WIDTH = 46;
const SELECTED_PIN_WIDTH = 60;
/** A disc and its tip, in a 46 by 54 box. */
const PIN_OUTLINE = 'M23 53l-7.5-9.3a22 22 0 1 1 15 0z';
const PIN_ASPECT_RATIO = 54 / 46;
const ILLUSTRATION_SCALE = 0.64;

export const PIN_HEIGHT = PIN_WIDTH * PIN_ASPECT_RATIO;

interface ScanPinProps {
  item: Pick<Item, 'type' | 'colour'>;
  isSelected?: boolean;
  /** Distinguishes the pins of items of one type. */
  name?: string;
  /** The number of scans, for a pin that stands for several. */
  countLabel?: string;
}

/** A map pin in the item's colour. The drawing of its type identifies it without that colour. */
export function ScanPin({ item, isSelected = false, name, countLabel }: ScanPinProps) {
  const styles = useStyles();
  const width = isSelected ? SELECTED_PIN_WIDTH : PIN_WIDTH;
  return (
    <View style={styles.container}>
      {name && (
        <Text variant="chip" numberOfLines={1} allowFontScaling={false} style={styles.name}>
          {name}
        </Text>
      )}
      <View style={Boolean(countLabel) && styles.pinWithCount}>
        <Svg width={width} height={width * PIN_ASPECT_RATIO} viewBox="0 0 46 54">
          <Path d={PIN_OUTLINE} fill={getPinColor(item)} stroke={lightColors.card} />
          <Circle cx={23} cy={23} r={18.5} fill={getItemTileColor(item.colour, false)} />
        </Svg>
        <View style={[styles.illustration, { height: width }]}>
          <Illustration
            name={item.type}
            size={width * ILLUSTRATION_SCALE}
            color={getItemColor(item.colour)}
          />
        </View>
        {countLabel && (
          <Text variant="chip" color="page" allowFontScaling={false} style={styles.count}>
            {countLabel}
          </Text>
        )}
      </View>
    </View>
  );
}

/** A dot in the colour of the item's pins. */
export function PinDot({ item, size }: { item: Pick<Item, 'colour'>; size: number }) {
  const styles = useStyles();
  const backgroundColor = getPinColor(item);
  return <View style={[styles.dot, { width: size, height: size, backgroundColor }]} />;
}

export function getAccuracyCircle(scan: LocatedScan): AccuracyCircle | undefined {
  if (scan.accuracyM === null) return undefined;
  return {
    center: getCoordinate(scan),
    radiusM: scan.accuracyM,
    fillColor: `${lightColors.primary}26`,
    strokeColor: `${lightColors.primary}80`,
  };
}

/** A white pin would not show on a light map. */
function getPinColor({ colour }: Pick<Item, 'colour'>): string {
  return getItemColor(colour === 'white' ? 'grey' : colour);
}

const useStyles = createThemedStyles((colors) => ({
  container: { alignItems: 'center', gap: spacing.xxs },
  // Phones clip a marker to its bounds, so the padding reserves space for the count.
  pinWithCount: { paddingHorizontal: spacing.xxl },
  illustration: {
    position: 'absolute',
    start: 0,
    end: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  name: {
    maxWidth: 112,
    paddingHorizontal: spacing.m,
    paddingVertical: spacing.xxs,
    borderRadius: radii.smallTile,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  count: {
    position: 'absolute',
    start: PIN_WIDTH + spacing.xs,
    minWidth: 20,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xxs,
    borderRadius: radii.smallTile,
    backgroundColor: colors.text,
    textAlign: 'center',
    overflow: 'hidden',
  },
  dot: { borderRadius: radii.pill, borderWidth: 1.5, borderColor: colors.onPrimary },
}));
