import { setImmediate } from 'node:timers/promises';
import { ApiError } from '@/services/api/ApiError';
import type { ApiRequest } from '@/services/api/requests';
import { SimulatedDevice } from './SimulatedDevice';

/** A request or a response in flight. */
interface Message {
  isWriteResponse: boolean;
  deliver(): Promise<void> | void;
  fail(error: ApiError): void;
}

/**
 * Each request and response stays in flight until the test delivers or drops it, so latency is a number of steps and
 * not a duration. A request fails only when the device goes offline, where the retry timer has no effect.
 */
export class UnreliableDevice extends SimulatedDevice {
  lostWriteResponseCount = 0;
  private readonly messages: Message[] = [];

  /** Goes online, and delivers up to `maxCount` messages, including those that the earlier ones cause. */
  async deliverMessages(maxCount = Infinity): Promise<void> {
    this.setOnline(true);
    for (let count = 0; count < maxCount; count++) {
      const message = await this.takeMessage();
      if (!message) {
        return;
      }
      await message.deliver();
    }
  }

  /** Goes offline, and fails every message of the current sync cycle. */
  async dropConnection(): Promise<void> {
    this.setOnline(false);
    let message: Message | undefined;
    while ((message = await this.takeMessage())) {
      this.lostWriteResponseCount += Number(message.isWriteResponse);
      message.fail(new ApiError(null));
    }
  }

  override async runSyncCycle(): Promise<void> {
    await Promise.all([super.runSyncCycle(), this.deliverMessages()]);
  }

  protected override sendRequest(
    request: ApiRequest,
    mutationId?: string,
  ): Promise<unknown> {
    return new Promise((resolve, reject) => {
      const deliverRequest = async () => {
        const response = super.sendRequest(request, mutationId);
        await Promise.allSettled([response]);
        this.messages.push({
          isWriteResponse: request.method !== 'get',
          deliver: () => resolve(response),
          fail: reject,
        });
      };
      this.messages.push({
        isWriteResponse: false,
        deliver: deliverRequest,
        fail: reject,
      });
    });
  }

  private async takeMessage(): Promise<Message | undefined> {
    // The app starts its next request in a microtask.
    await setImmediate();
    return this.messages.shift();
  }
}
