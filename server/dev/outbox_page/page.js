const CHANNEL_NAMES = {
  sms: 'Text',
  whatsapp: 'WhatsApp',
  email: 'E-mail',
  voice: 'Call',
};
const KEY_ACTION_TEXTS = {
  acknowledge: 'to confirm',
  snooze: 'to snooze',
  decline: 'to refuse',
  opt_out: 'twice to opt out',
};
const RECEIPT_CHANNELS = ['sms', 'whatsapp'];
const REFRESH_INTERVAL_MS = 500;

const clock = document.querySelector('#clock');
const shownMessageIds = new Set();

const getJson = async path => (await fetch(path)).json();
const postJson = (path, body) =>
  fetch(path, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });

function createButton(textContent, onclick) {
  return Object.assign(document.createElement('button'), {
    textContent,
    onclick,
  });
}

function suggestReply(reminder) {
  if (!reminder || reminder.backup?.is_follow_up) {
    return '';
  }
  const replies = { done: 'DONE', yes_or_no: 'YES', none: '' };
  return reminder.backup ? 'OK' : replies[reminder.response_kind];
}

function createCard({ sent_at, message }) {
  const { channel, reminder } = message;
  const path = `outbox/entries/${message.id}`;
  const card = document
    .querySelector('template')
    .content.firstElementChild.cloneNode(true);
  const findPart = selector => card.querySelector(selector);

  async function sendResponse(kind, body, description) {
    const { ok, status } = await postJson(`${path}/${kind}`, body);
    findPart('output').value = ok
      ? description
      : `Failed with status ${status}`;
  }

  function showView({ text, button_labels, actions_by_key }) {
    findPart('.bubble').textContent = text.trim();
    findPart('.answers').append(
      ...button_labels.map(label =>
        createButton(label, () =>
          sendResponse(
            'reply',
            { text: label, is_button: true },
            `Tapped ${label}`,
          ),
        ),
      ),
      ...Object.entries(actions_by_key).map(([key, action]) =>
        createButton(`Press ${key} ${KEY_ACTION_TEXTS[action]}`, () =>
          sendResponse('keypad', { action }, `Pressed ${key}`),
        ),
      ),
    );
  }

  findPart('.channel').textContent = CHANNEL_NAMES[channel];
  findPart('.address').textContent = message.address;
  findPart('time').textContent = new Date(sent_at).toLocaleTimeString([], {
    timeStyle: 'short',
  });
  findPart('.bubble').textContent = message.text;
  findPart('.page-link').href = reminder?.acknowledge_url;
  findPart('.email-link').href = `${path}/email`;
  findPart('input').value = suggestReply(reminder);
  findPart('form').onsubmit = event => {
    event.preventDefault();
    const text = findPart('input').value;
    sendResponse('reply', { text }, `Replied “${text}”`);
  };
  for (const button of card.querySelectorAll('.receipt')) {
    const body = { is_delivered: button.value === 'delivered' };
    button.onclick = () =>
      sendResponse('receipt', body, `Reported as ${button.value}`);
  }
  removeUnusedParts(card, message);
  getJson(`${path}/view`).then(showView);
  return card;
}

function removeUnusedParts(card, { channel, reminder, one_time_code }) {
  const isUsedBySelector = {
    form: channel !== 'voice' && !one_time_code,
    '.page-link': channel !== 'voice' && reminder,
    '.email-link': channel === 'email',
    '.receipt': RECEIPT_CHANNELS.includes(channel) && !one_time_code,
  };
  for (const [selector, isUsed] of Object.entries(isUsedBySelector)) {
    if (!isUsed) {
      card.querySelectorAll(selector).forEach(part => part.remove());
    }
  }
}

async function refreshPage() {
  const [{ now }, entries] = await Promise.all([
    getJson('clock'),
    getJson('outbox/entries'),
  ]);
  clock.textContent = new Date(now).toLocaleString([], {
    dateStyle: 'medium',
    timeStyle: 'medium',
  });
  const newEntries = entries.filter(
    ({ message }) => !shownMessageIds.has(message.id),
  );
  newEntries.forEach(({ message }) => shownMessageIds.add(message.id));
  document.querySelector('main').prepend(...newEntries.map(createCard));
}

function pollServer() {
  refreshPage().catch(() => {
    clock.textContent = 'No connection';
  });
}

for (const button of document.querySelectorAll('[data-minutes]')) {
  button.onclick = () =>
    postJson(`clock/advance?minutes=${button.dataset.minutes}`);
}
pollServer();
setInterval(pollServer, REFRESH_INTERVAL_MS);
