import type { Clock } from '@/platform/clock';
import {
  NOTIFICATION_BUTTONS,
  type DeviceNotification,
} from '@/platform/notifications';
import { MemoryNotificationCenter } from '@/testing/MemoryNotificationCenter';
import { getPermissionStatus } from './notificationPermissions';

const POLL_INTERVAL_MS = 250;

function createButton(text: string, onClick: () => void): HTMLButtonElement {
  return Object.assign(document.createElement('button'), {
    textContent: text,
    onclick: onClick,
  });
}

/** Lists the displayed notifications in the preview's side panel. */
export class PreviewNotificationCenter extends MemoryNotificationCenter {
  constructor(clock: Clock) {
    super();
    setInterval(() => this.fireDueTriggers(clock.now()), POLL_INTERVAL_MS);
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
