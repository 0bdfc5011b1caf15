import type { Clock } from '@/platform/clock';
import {
  NOTIFICATION_BUTTONS,
  type DeviceNotification,
  type Trigger,
} from '@/platform/notifications';
import { MemoryNotificationCenter } from '@/testing/MemoryNotificationCenter';
import { getPermissionStatus } from './notificationPermissions';

const POLL_INTERVAL_MS = 250;
const STORAGE_KEY = 'systemNotifications';

interface StoredState {
  triggers?: Trigger[];
  notifications?: DeviceNotification[];
}

function createButton(text: string, onClick: () => void): HTMLButtonElement {
  return Object.assign(document.createElement('button'), {
    textContent: text,
    onclick: onClick,
  });
}

/** Lists the displayed notifications in the preview's side panel. Like a phone's, its state outlives the app. */
export class PreviewNotificationCenter extends MemoryNotificationCenter {
  constructor(clock: Clock) {
    super();
    this.restoreState();
    this.fireDueTriggers(clock.now());
    setInterval(() => this.fireDueTriggers(clock.now()), POLL_INTERVAL_MS);
    window.addEventListener('pagehide', () => this.saveState());
  }

  override async displayNotification(
    notification: DeviceNotification,
  ): Promise<void> {
    if (getPermissionStatus() === 'granted') {
      await super.displayNotification(notification);
      this.renderNotifications();
    }
  }

  override async dismissNotification(id: string): Promise<void> {
    await super.dismissNotification(id);
    this.renderNotifications();
  }

  private saveState(): void {
    const state: StoredState = {
      triggers: [...this.triggers.values()],
      notifications: [...this.displayedNotifications.values()],
    };
    localStorage.setItem(STORAGE_KEY, JSON.stringify(state));
  }

  private restoreState(): void {
    const state: StoredState = JSON.parse(
      localStorage.getItem(STORAGE_KEY) ?? '{}',
    );
    state.triggers?.forEach(trigger => this.scheduleTrigger(trigger));
    state.notifications?.forEach(notification =>
      this.displayedNotifications.set(notification.id, notification),
    );
    this.renderNotifications();
  }

  private renderNotifications(): void {
    const cards = [...this.displayedNotifications.values()].map(notification =>
      this.createCard(notification),
    );
    document
      .getElementById('notifications')
      ?.replaceChildren(...cards.reverse());
  }

  private createCard(notification: DeviceNotification): HTMLElement {
    const { id, title, body, occurrence } = notification;
    const card = document.createElement('article');
    card.append(
      createButton(`${title}\n${body}`, () =>
        this.pressNotification({ type: 'tap', notification }),
      ),
      ...(occurrence ? NOTIFICATION_BUTTONS : []).map(button =>
        createButton(button.title, () =>
          this.pressNotification({ type: button.id, notification }),
        ),
      ),
      createButton('Dismiss', () => this.dismissNotification(id)),
    );
    return card;
  }
}
