import fc from 'fast-check';

import { buildFlightLeg } from '../../builders';

const ONE_PIXEL_PNG =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

/** Each edit does nothing when the screens would not offer it. */
const EDITS = {
  createItem: ({ actions, text }) => actions.createItem({ name: text, type: 'bag' }),
  renameItem: ({ actions, item, text }) => actions.updateItem(item.id, { name: text }),
  writeLostNote: ({ actions, item, text }) =>
    item.status === 'lost' && actions.updateItem(item.id, { lostNote: text }),
  changeStatus: ({ actions, item }) =>
    actions.setItemStatus(item.id, { normal: 'lost', lost: 'found', found: 'lost' }[item.status]),
  deleteItem: ({ actions, item, scan }) => item.id !== scan.itemId && actions.deleteItem(item.id),
  linkTag: ({ actions, item, tagCode }) => actions.linkTag(item.id, tagCode),
  unlinkTag: ({ actions, item }) => item.idTagCode && actions.unlinkTag(item.id),
  setPhoto: ({ actions, item }) => actions.setPhoto(item.id, ONE_PIXEL_PNG),
  removePhoto: ({ actions, item }) => item.photoId && actions.removePhoto(item.id),
  editClaim: ({ actions, item, flight, text }) =>
    item.claim
      ? actions.updateClaim(item.id, { fileReference: text, flightId: flight?.id })
      : actions.openClaim(item.id, { arrivalDate: '2027-01-10', flightId: flight?.id }),
  closeClaim: ({ actions, item }) => item.claim && actions.closeClaim(item.id),
  createFlight: ({ actions, item }) =>
    actions.createFlight({
      flightIata: 'AF1234',
      date: '2027-01-11',
      leg: buildFlightLeg(),
      isManual: true,
      fetchedAt: '2027-01-01T00:00:00Z',
      itemIds: [item.id],
    }),
  toggleFlightItem: ({ actions, item, flight }) =>
    flight &&
    (flight.itemIds.includes(item.id) ? actions.unlinkFlightItem : actions.linkFlightItem)(
      flight.id,
      item.id,
    ),
  deleteFlight: ({ actions, flight }) => flight && actions.deleteFlight(flight.id),
  saveTracker: ({ actions, text }) => actions.saveTracker(text),
  assignTracker: ({ actions, item, tracker }) => tracker && actions.assignTracker(item.id),
  removeTracker: ({ actions, tracker }) => tracker && actions.removeTracker(),
  renameAccount: ({ actions, text }) => actions.updateAccount({ displayName: text }),
  sendMessage: ({ actions, scan, text }) => actions.sendMessage(scan.id, { text }),
};

export const editArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(EDITS)),
  itemIndex: fc.nat(3),
  otherIndex: fc.nat(1),
  text: fc.constantFrom('A1', 'B2', 'C3', 'D4'),
});

const sortById = (entities) => [...entities].sort((a, b) => a.id.localeCompare(b.id));
const pickEntity = (entities, index) => sortById(entities)[index % entities.length];

export async function performEdit(runner, { name, itemIndex, otherIndex, text }, tagCodes) {
  const { view } = runner.getState();
  await EDITS[name]({
    actions: runner.getActions(),
    item: pickEntity(view.items, itemIndex),
    flight: pickEntity(view.flights, otherIndex),
    tagCode: tagCodes[otherIndex],
    tracker: view.tracker.tracker,
    scan: view.scans.scans[0],
    text,
  });
}

/** What the edits can change, without the timestamps that the server sets. */
export function describeData({
  account,
  items,
  flights,
  tracker: { tracker, assignments },
  conversations,
}) {
  return {
    displayName: account.displayName,
    items: sortById(items).map(({ id, name, status, lostNote, idTagCode, photoId, claim }) => ({
      ...{ id, name, status, lostNote, idTagCode, photoId },
      claim: claim && { flightId: claim.flightId, fileReference: claim.fileReference },
    })),
    flights: sortById(flights).map(({ id, itemIds }) => ({ id, itemIds: [...itemIds].sort() })),
    tracker: tracker && { serial: tracker.serial, currentItemId: tracker.currentItemId },
    assignments: assignments.map(({ id, itemId, to }) => ({ id, itemId, isOpen: to === null })),
    messageIds: Object.values(conversations).flatMap(({ messages }) =>
      messages.map(({ id }) => id),
    ),
  };
}
