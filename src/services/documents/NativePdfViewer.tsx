import { StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';

import type { PdfViewerProps } from './pdfViewer';

const FIT_WIDTH = 0;

export function NativePdfViewer({
  uri,
  accessibilityLabel,
  style,
  onPageChange,
  onError,
}: PdfViewerProps) {
  return (
    <View aria-label={accessibilityLabel} style={style}>
      <Pdf
        source={{ uri }}
        fitPolicy={FIT_WIDTH}
        trustAllCerts={false}
        style={styles.pdf}
        onLoadComplete={(pageCount) => onPageChange?.(1, pageCount)}
        onPageChanged={(pageNumber, pageCount) => onPageChange?.(pageNumber, pageCount)}
        onError={() => onError()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pdf: { flex: 1, backgroundColor: 'transparent' },
});
