import { Image } from 'expo-image';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { Item } from '@/api/types';
import { Field, Icon, Notice, Text, Touchable } from '@/components/ui';
import { useRunAction } from '@/hooks/useRunAction';
import { useAdapters } from '@/services/AdaptersContext';
import { usePhotoUri } from '@/store';
import { createThemedStyles, radii, sizes, spacing } from '@/theme';

import { SAVED_PHOTO } from './itemSchemas';
import { usePhotoChooser } from './usePhotoChooser';

const THUMBNAIL_SIZE = 36;
/** The window width, at the default text size, from which two fields fit side by side. */
const MIN_TWO_COLUMN_WIDTH = 375;

interface PhotoFieldProps {
  item: Item | undefined;
  value: string | null;
  onChange: (pickedUri: string | null) => void;
  /** The field that shares the row. */
  children: ReactNode;
}

export function PhotoField({ item, value, onChange, children }: PhotoFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const { systemLinks } = useAdapters();
  const runAction = useRunAction();
  const { choosePhoto, failure } = usePhotoChooser(value !== null, onChange);
  const savedUri = usePhotoUri(item);
  const thumbnailUri = value === SAVED_PHOTO ? savedUri : value;
  const hasTwoColumns = width / fontScale >= MIN_TWO_COLUMN_WIDTH;

  return (
    <View style={styles.container}>
      <View style={[styles.fields, hasTwoColumns && styles.columns]}>
        <Field label={t('items.photo.label')}>
          <Touchable onPress={() => runAction(choosePhoto())} style={styles.button}>
            {thumbnailUri ? (
              <Image source={thumbnailUri} accessibilityLabel="" style={styles.thumbnail} />
            ) : (
              <Icon icon={Camera} color="link" />
            )}
            <Text variant="label" color="link" style={styles.label}>
              {t(value ? 'items.photo.change' : 'items.photo.add')}
            </Text>
          </Touchable>
        </Field>
        <View style={hasTwoColumns && styles.secondColumn}>{children}</View>
      </View>
      {failure === 'notAnImage' && <Notice tone="danger" message={t('errors.invalid_image')} />}
      {failure && failure !== 'notAnImage' && (
        <Notice
          tone="warning"
          icon={Camera}
          message={t(`items.photo.${failure}`)}
          actions={[
            {
              label: t('common.openSettings'),
              onPress: () => runAction(systemLinks.openAppSettings()),
            },
          ]}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: spacing.l },
  fields: { rowGap: spacing.xl, columnGap: spacing.l },
  columns: { flexDirection: 'row' },
  secondColumn: { flex: 1 },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.m,
    minHeight: sizes.input,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    backgroundColor: colors.card,
  },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    marginStart: -spacing.m - spacing.xxs,
    borderRadius: spacing.m,
  },
  label: { flexShrink: 1 },
}));
