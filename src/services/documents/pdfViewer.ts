import type { StyleProp, ViewStyle } from 'react-native';

export interface PdfViewerProps {
  /** The `uri` of a `SavedDocument`. */
  uri: string;
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
  /** Called after loading and on every page change. `pageNumber` starts at 1. */
  onPageChange?: (pageNumber: number, pageCount: number) => void;
  onError: () => void;
}
