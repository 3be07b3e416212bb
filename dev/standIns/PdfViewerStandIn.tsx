import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';

import { PAGE_MARGIN_PT, PAGE_SIZE } from '@/services/documents/pageLayout';
import type { PdfViewerProps } from '@/services/documents/pdfViewer';

import { useDeviceStore } from '../device/deviceStore';

const PX_PER_PT = 96 / 72;

async function fetchPageCount(uri: string): Promise<number> {
  const source = await (await fetch(uri)).text();
  return source.match(/\/Type\s*\/Page\b/g)?.length ?? 1;
}

/** Shows a real PDF in the browser's own viewer, and an HTML "PDF" as a scaled A4 page. */
export function PdfViewerStandIn(props: PdfViewerProps) {
  const { uri, accessibilityLabel, style } = props;
  const [size, setSize] = useState({ width: 0, height: 0 });
  const isHtml = useDeviceStore(({ documents }) =>
    documents.some((document) => document.uri === uri && document.content !== null),
  );
  const reportLoad = useEffectEvent((pageCount: number) => props.onPageChange?.(1, pageCount));
  const reportError = useEffectEvent(() => props.onError());
  useEffect(() => {
    fetchPageCount(uri).then(
      (pageCount) => reportLoad(pageCount),
      () => reportError(),
    );
  }, [uri]);

  const scale = isHtml && size.width > 0 ? size.width / (PAGE_SIZE.width * PX_PER_PT) : 1;
  return (
    <View
      style={[{ overflow: 'hidden' }, style]}
      onLayout={(event) => setSize(event.nativeEvent.layout)}
    >
      {size.width > 0 && (
        <iframe
          title={accessibilityLabel}
          className="preview-document"
          src={isHtml ? uri : `${uri}#toolbar=0&view=FitH`}
          style={{
            width: size.width / scale,
            height: size.height / scale,
            padding: isHtml ? PAGE_MARGIN_PT * PX_PER_PT : 0,
            transform: `scale(${scale})`,
          }}
        />
      )}
    </View>
  );
}
