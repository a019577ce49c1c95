import type { QueryClient } from '@tanstack/react-query';

import type * as operations from '@/services/api/generated/sdk.gen';

/** An `operationId` of the API contract. */
export type OperationId = keyof typeof operations;

/** Marks every query of `operationIds` as stale and refetches those that are on screen. */
export async function invalidateOperations(
  queryClient: QueryClient,
  operationIds: readonly OperationId[],
): Promise<void> {
  await Promise.all(
    operationIds.map((operationId) =>
      queryClient.invalidateQueries({ queryKey: [{ _id: operationId }] }),
    ),
  );
}
