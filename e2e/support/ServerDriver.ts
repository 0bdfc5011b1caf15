import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import axios, { type AxiosInstance } from 'axios';
import { ApiClient } from '@/services/api/ApiClient';
import { MemoryImageStore } from '@/testing/MemoryImageStore';
import type { PathOf, RequestOptions } from '@/services/api/requests';
import type {
  Channel,
  EntityName,
  EntityRecord,
  Schemas,
  User,
} from '@/services/api/types';

export interface OutboxMessage {
  id: string;
  channel: Channel;
  address: string;
  text: string;
  one_time_code: string | null;
  reminder: {
    title: string;
    acknowledge_url: string;
    items: { title: string }[];
  } | null;
}

type MessageFilter = Partial<Pick<OutboxMessage, 'channel' | 'address'>> & {
  containing?: string;
};
type AccountProfile = Partial<
  Pick<User, 'name' | 'email' | 'phone' | 'base_currency' | 'time_zone'>
>;

export interface Account {
  user: User;
  token: string;
  /** Calls the API as another device of this account. */
  api: ApiClient;
  /** Posts a record with a new id and returns the id. */
  createRecord<Path extends PathOf<'post'>>(
    path: Path,
    fields: Omit<RequestOptions<'post', Path>['body'], 'id'>,
  ): Promise<string>;
  /** Returns the account's records on the server, from the first sync page. */
  listRecords<Entity extends EntityName>(
    entity: Entity,
  ): Promise<EntityRecord<Entity>[]>;
}

/** Controls a development server: its accounts, clock and outbox. */
export class ServerDriver {
  private readonly apiUrl: string;
  private readonly http: AxiosInstance;
  private readonly onTimeChange: () => Promise<void>;

  constructor(apiUrl: string, onTimeChange = async () => {}) {
    this.onTimeChange = onTimeChange;
    this.apiUrl = apiUrl;
    this.http = axios.create({ baseURL: `${apiUrl}/dev` });
  }

  async deleteAllAccounts(): Promise<void> {
    await this.http.delete('/accounts');
  }

  /** Creates Maya, with a verified e-mail address and phone number, unless `profile` differs. */
  async createAccount({
    hasSampleData = false,
    ...profile
  }: AccountProfile & { hasSampleData?: boolean } = {}): Promise<Account> {
    const { data } = await this.http.post<Schemas['SignInResponse']>(
      '/accounts',
      profile,
      { params: { seed: hasSampleData } },
    );
    const api = new ApiClient(this.apiUrl, new MemoryImageStore(), () => {});
    api.token = data.token;
    return {
      ...data,
      api,
      async createRecord(url, fields) {
        const id = randomUUID();
        await api.sendRequest({ method: 'post', url, body: { id, ...fields } });
        return id;
      },
      async listRecords(entity) {
        const { changes } = await api.call('get', '/sync', {});
        return changes[entity]?.records ?? [];
      },
    };
  }

  async setTime(isoInstant: string): Promise<void> {
    await this.http.put('/clock', { now: isoInstant });
    await this.onTimeChange();
  }

  async advanceTime(minutes: number): Promise<void> {
    await this.http.post('/clock/advance', null, { params: { minutes } });
    await this.onTimeChange();
  }

  /** Returns the matching messages, newest first. */
  async listMessages({
    channel,
    address,
    containing = '',
  }: MessageFilter = {}): Promise<OutboxMessage[]> {
    const { data } =
      await this.http.get<{ message: OutboxMessage }[]>('/outbox/entries');
    return data
      .map(entry => entry.message)
      .filter(
        message =>
          (!channel || message.channel === channel) &&
          (!address || message.address === address) &&
          message.text.includes(containing),
      );
  }

  async waitForMessage(filter: MessageFilter): Promise<OutboxMessage> {
    await expect
      .poll(
        () => this.listMessages(filter),
        `message matching ${JSON.stringify(filter)}`,
      )
      .not.toEqual([]);
    return (await this.listMessages(filter))[0]!;
  }

  async replyToMessage(message: OutboxMessage, text: string): Promise<void> {
    await this.http.post(`/outbox/entries/${message.id}/reply`, { text });
  }
}
