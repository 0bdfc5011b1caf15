import type { ApiError } from '@/services/api/ApiError';
import type { ApiRequest } from '@/services/api/requests';
import type { Schemas } from '@/services/api/types';
import { buildSyncPage, type RecordsByEntity } from './store';

/** Answers pulls with `records`, and accepts mutations without applying them to those. */
export class FakeSyncServer {
  records: RecordsByEntity = {};
  /** A mutation whose requests contain a key gets that error. */
  readonly errorsByText = new Map<string, ApiError>();
  failsWholeBatch = false;
  readonly batches: Schemas['MutationBatch'][] = [];
  readonly deviceReports: Schemas['DeviceReport'][] = [];
  readonly appliedIds: string[] = [];

  async handleRequest(
    { url, body }: ApiRequest,
    mutationId?: string,
  ): Promise<unknown> {
    if (url === '/sync') {
      return buildSyncPage(this.records);
    }
    if (url === '/account/usage') {
      return [];
    }
    if (url === '/send-forecasts') {
      return { blocked_ids: [], shortfalls: [] };
    }
    if (url === '/device-report') {
      this.deviceReports.push(body as Schemas['DeviceReport']);
      return { has_other_notifying_device: false };
    }
    if (mutationId) {
      const uploadError = this.findError(url);
      if (uploadError) {
        throw uploadError;
      }
      this.appliedIds.push(mutationId);
      return undefined;
    }
    const batch = body as Schemas['MutationBatch'];
    this.batches.push(batch);
    const batchError = this.failsWholeBatch && this.findError(batch);
    if (batchError) {
      throw batchError;
    }
    const { index = 0, is_last = true } = batch.part ?? {};
    const parts = is_last ? this.batches.slice(-1 - index) : [];
    return {
      results: parts
        .flatMap(part => part.mutations)
        .map(mutation => this.applyMutation(mutation)),
    };
  }

  private applyMutation({
    id,
    requests,
    depends_on = [],
  }: Schemas['Mutation']) {
    const isBlocked = depends_on.some(
      dependencyId => !this.appliedIds.includes(dependencyId),
    );
    const error = isBlocked
      ? { status: 424, code: 'blocked' }
      : this.findError(requests);
    if (!error) {
      this.appliedIds.push(id);
    }
    return { id, status: error?.status ?? 204, error };
  }

  private findError(value: unknown): ApiError | undefined {
    const json = JSON.stringify(value);
    return [...this.errorsByText].find(([text]) => json.includes(text))?.[1];
  }
}
