import { BottomSheetScrollView } from '@gorhom/bottom-sheet';

import { useItem, useScan } from '@/store';
import type { LocatedScan } from '@/utils/scanLocation';

import { MapSheet, SHEET_HANDLE_HEIGHT } from './MapSheet';
import { PinDetails } from './PinDetails';

interface PinSheetProps {
  scanId: string;
  /** Undefined until a scan that is older than the map's pins has been fetched. */
  scan?: LocatedScan;
  maxHeight: number;
  onHeightChange: (height: number) => void;
  onClose: () => void;
}

export function PinSheet({ scanId, scan, maxHeight, onHeightChange, onClose }: PinSheetProps) {
  // Adds a scan of any age to the cache, from which the map reads it, and keeps it current.
  useScan(scanId);
  const item = useItem(scan?.itemId);
  if (!scan || !item) return null;

  return (
    <MapSheet maxDynamicContentSize={maxHeight} onClose={onClose}>
      <BottomSheetScrollView
        onContentSizeChange={(_, contentHeight) =>
          onHeightChange(Math.min(contentHeight + SHEET_HANDLE_HEIGHT, maxHeight))
        }
      >
        <PinDetails scan={scan} item={item} />
      </BottomSheetScrollView>
    </MapSheet>
  );
}
