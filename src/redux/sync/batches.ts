import { createId } from '@/domain/ids';
import type { ApiClient } from '@/services/api/ApiClient';
import { buildRequest } from '@/services/api/requests';
import type { Schemas } from '@/services/api/types';
import { mapDependencies } from './dependencies';
import type { Mutation } from './writes';

// The server's limits. The body's limit of 1 MiB includes the fields around the mutations.
export const MAX_REQUEST_COUNT = 500;
const MAX_BYTE_COUNT = 1_000_000;
const MAX_PART_COUNT = 10;

const TIMEOUT_PER_REQUEST_MS = 200;

type Batch = Schemas['Mutation'][];

/** Has the server commit together as many of `mutations` as its limits allow, and returns their results. */
export async function sendMutations(
  api: ApiClient,
  mutations: Mutation[],
): Promise<Schemas['MutationResult'][]> {
  const { token } = api;
  const batches = splitIntoBatches(toBodies(mutations)).slice(
    0,
    MAX_PART_COUNT,
  );
  const extraTimeoutMs =
    batches.flat().flatMap(body => body.requests).length *
    TIMEOUT_PER_REQUEST_MS;
  const queueId = createId();
  let results: Schemas['MutationResult'][] = [];
  // After a sign-out, the remaining batches must not be sent as another account.
  for (let index = 0; index < batches.length && api.token === token; index++) {
    const part = {
      queue_id: queueId,
      index,
      is_last: index === batches.length - 1,
    };
    const request = buildRequest('post', '/sync/mutations', {
      body: {
        mutations: batches[index]!,
        part: batches.length > 1 ? part : undefined,
      },
    });
    ({ results } = (await api.sendRequest({
      ...request,
      extraTimeoutMs,
    })) as Schemas['MutationResults']);
  }
  return results;
}

function toBodies(mutations: Mutation[]): Schemas['Mutation'][] {
  const dependenciesById = mapDependencies(mutations);
  return mutations.map(({ id, writes, isUndoable }) => ({
    id,
    requests: writes.map(
      ({ request: { method, url, body }, ignoresMissing }) => ({
        method: method as Schemas['MutationRequest']['method'],
        url,
        body,
        ignores_missing: ignoresMissing ?? method === 'delete',
      }),
    ),
    depends_on: [
      ...new Set(dependenciesById.get(id)!.map(dependency => dependency.id)),
    ],
    is_undoable: isUndoable,
  }));
}

function splitIntoBatches(bodies: Schemas['Mutation'][]): Batch[] {
  const batches: Batch[] = [];
  let requestCount = Infinity;
  let byteCount = 0;
  for (const body of bodies) {
    const bodyByteCount = countUtf8Bytes(JSON.stringify(body));
    requestCount += body.requests.length;
    byteCount += bodyByteCount;
    if (requestCount > MAX_REQUEST_COUNT || byteCount > MAX_BYTE_COUNT) {
      batches.push([]);
      requestCount = body.requests.length;
      byteCount = bodyByteCount;
    }
    batches.at(-1)!.push(body);
  }
  return batches;
}

function countUtf8Bytes(text: string): number {
  return encodeURI(text).replace(/%../g, '.').length;
}
