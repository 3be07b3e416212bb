import type { UserData } from '../userData';
import { accountOperations } from './accountOperations';
import { claimOperations } from './claimOperations';
import { flightOperations } from './flightOperations';
import { itemOperations } from './itemOperations';
import type { OperationDefinition } from './operationDefinition';
import { photoOperations } from './photoOperations';
import { scanOperations } from './scanOperations';
import { tagOperations } from './tagOperations';
import { trackerOperations } from './trackerOperations';

// The names and payloads are stored on users' phones: later releases must keep reading them.
const definitions = {
  ...accountOperations,
  ...claimOperations,
  ...flightOperations,
  ...itemOperations,
  ...photoOperations,
  ...scanOperations,
  ...tagOperations,
  ...trackerOperations,
};

export type OperationType = keyof typeof definitions;

export type Operation = {
  [Type in OperationType]: {
    type: Type;
    payload: Parameters<(typeof definitions)[Type]['apply']>[1];
  };
}[OperationType];

export function getDefinition({ type }: Operation): OperationDefinition<Operation['payload']> {
  return definitions[type];
}

export function applyOperation(data: UserData, operation: Operation): UserData {
  return getDefinition(operation).apply(data, operation.payload);
}
