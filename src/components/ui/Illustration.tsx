import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import illustrationSources from './illustrationSources.json';

interface IllustrationProps {
  name: keyof typeof illustrationSources;
  size: number;
  /** Fills the parts that the SVG draws in `currentColor`. */
  color?: string;
}

export function Illustration({ name, size, color }: IllustrationProps) {
  return (
    <View aria-hidden>
      <SvgXml xml={illustrationSources[name]} width={size} height={size} color={color} />
    </View>
  );
}
