import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { Icon } from '@/components/ui';
import { createThemedStyles, iconSizes, radii } from '@/theme';

/** The appearance of a checkbox or radio button. The row around it has the role and the state. */
export function SelectionMark({ isSelected }: { isSelected: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.mark, isSelected && styles.selectedMark]}>
      {isSelected && <Icon icon={Check} size={iconSizes.s} color="onPrimary" />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.inputBorder,
  },
  selectedMark: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
