import { applyOperation, getDefinition, type Operation } from '../operations';
import { replaceById, type UserData } from '../userData';
import { isPending, isRejected, type QueueEntry } from './queueEntry';

/** The snapshot as it will be once the queue is sent. */
export function applyQueue(snapshot: UserData, queue: QueueEntry[]): UserData {
  return queue
    .filter(isInEffect)
    .reduce((data, { operation }) => applyOperation(data, operation), snapshot);
}

/** The pending entries that depend on no earlier entry. */
export function selectUnblockedEntries(queue: QueueEntry[]): QueueEntry[] {
  const earlierKeys: string[] = [];
  const unblockedEntries: QueueEntry[] = [];
  for (const entry of queue.filter(isInEffect)) {
    const keys = getKeys(entry.operation);
    const isBlocked = keys.some((key) =>
      earlierKeys.some((earlierKey) => coversKey(earlierKey, key) || coversKey(key, earlierKey)),
    );
    if (isPending(entry) && !isBlocked) unblockedEntries.push(entry);
    earlierKeys.push(...keys);
  }
  return unblockedEntries;
}

/** Appends `entry`, and removes the rejected entries that it corrects. */
export function appendEntry(queue: QueueEntry[], entry: QueueEntry): QueueEntry[] {
  const targetKeys = getTargetKeys(entry.operation);
  const remaining = queue
    .filter(isRejected)
    .filter(({ operation }) =>
      getTargetKeys(operation).every((key) => targetKeys.some((target) => coversKey(target, key))),
    )
    .reduce((entries, corrected) => discardEntry(entries, corrected.id), queue);
  return [...remaining.map((earlier) => amendRejectedCreation(earlier, entry.operation)), entry];
}

/** Removes a rejected entry and, for a creation, the entries on what it would have created. */
export function discardEntry(queue: QueueEntry[], entryId: string): QueueEntry[] {
  const discarded = queue.filter(isRejected).find(({ id }) => id === entryId);
  if (!discarded) return queue;
  const createdKeys = getDefinition(discarded.operation).isCreation
    ? getTargetKeys(discarded.operation)
    : [];
  return queue.filter(
    (entry) => entry !== discarded && !createdKeys.some((key) => affectsKey(entry.operation, key)),
  );
}

export function setRejection(
  queue: QueueEntry[],
  entryId: string,
  rejection: QueueEntry['rejection'],
): QueueEntry[] {
  return replaceById(queue, entryId, (entry) => ({ ...entry, rejection }));
}

/** True when `operation` changes `key` or anything below it. */
export function affectsKey(operation: Operation, key: string): boolean {
  return getKeys(operation).some((operationKey) => coversKey(key, operationKey));
}

/** Editing an item whose creation the server rejected retries the creation with the edit. */
function amendRejectedCreation(entry: QueueEntry, edit: Operation): QueueEntry {
  const { operation } = entry;
  if (isPending(entry) || operation.type !== 'createItem' || edit.type !== 'updateItem')
    return entry;
  if (operation.payload.itemId !== edit.payload.itemId) return entry;
  const { name, type, colour, receiptNumber } = {
    ...operation.payload.fields,
    ...edit.payload.patch,
  };
  const payload = { ...operation.payload, fields: { name, type, colour, receiptNumber } };
  return { ...entry, operation: { type: 'createItem', payload }, rejection: null };
}

function isInEffect(entry: QueueEntry): boolean {
  return isPending(entry) || getDefinition(entry.operation).isCreation === true;
}

function getTargetKeys(operation: Operation): string[] {
  return getDefinition(operation).getTargetKeys(operation.payload);
}

function getKeys(operation: Operation): string[] {
  return [
    ...getTargetKeys(operation),
    ...(getDefinition(operation).getRelatedKeys?.(operation.payload) ?? []),
  ];
}

function coversKey(parentKey: string, key: string): boolean {
  return key === parentKey || key.startsWith(`${parentKey}/`);
}
