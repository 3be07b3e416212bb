import type { Operation } from '@/store';

/** The item screen on which a rejected operation can be entered again, if there is one. */
export function getCorrectionRoute({ type }: Operation) {
  switch (type) {
    case 'linkTag':
      return 'LinkTag';
    case 'updateItem':
    case 'setPhoto':
      return 'ItemForm';
    case 'updateClaim':
      return 'Claim';
    default:
      return null;
  }
}

/** What the user typed for `operation`, so that it can be read before it is discarded. */
export function getEnteredValue(operation: Operation): string | null {
  switch (operation.type) {
    case 'linkTag':
      return operation.payload.tagCode;
    case 'sendMessage':
      return operation.payload.message.text;
    case 'updateItem': {
      const { name, receiptNumber, brand, contents, lostNote, lastKnownLocation } =
        operation.payload.patch;
      return [name, receiptNumber, brand, contents, lostNote, lastKnownLocation]
        .filter(Boolean)
        .join(' · ');
    }
    default:
      return null;
  }
}
