<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Belfry outbox</title>
    <style>
      body {
        margin: 0;
        background: #f9faf9;
        color: #111827;
        font:
          15px/1.45 system-ui,
          sans-serif;
      }
      header {
        position: sticky;
        top: 0;
        padding: 20px max(20px, 50% - 320px);
        border-radius: 0 0 32px 32px;
        background: #d1fae5;
      }
      h1,
      p {
        margin: 0 0 10px;
      }
      main {
        display: grid;
        gap: 12px;
        padding: 20px max(20px, 50% - 320px);
      }
      main:empty::before {
        content: 'Nothing sent yet. Ask for a code in the app, or advance the clock.';
      }
      article {
        padding: 16px;
        border-radius: 20px;
        background: white;
        box-shadow: 0 4px 12px rgb(0 0 0 / 6%);
      }
      button,
      input {
        min-height: 36px;
        padding: 0 14px;
        border: 1px solid #e5e7eb;
        border-radius: 12px;
        background: white;
        font: inherit;
      }
      button {
        font-weight: 600;
        cursor: pointer;
      }
      form {
        display: inline;
      }
      .summary {
        color: #047857;
        font-weight: 700;
      }
      .text {
        white-space: pre-line;
        overflow-wrap: anywhere;
      }
    </style>
  </head>
  <body>
    <header>
      <h1>Outbox</h1>
      <p>Development clock: <strong id="clock"></strong></p>
      <button data-minutes="1">+1 minute</button>
      <button data-minutes="5">+5 minutes</button>
      <button data-minutes="60">+1 hour</button>
      <button data-minutes="1440">+1 day</button>
    </header>
    <main></main>
    <template>
      <article>
        <p class="summary"></p>
        <p class="text"></p>
        <p data-channels="sms whatsapp email" data-reminder>
          <a target="_blank">Open the link</a>
        </p>
        <form data-channels="sms whatsapp email">
          <input name="reply" value="DONE" size="24" aria-label="Reply text" />
          <button>Reply</button>
        </form>
        <span data-channels="sms whatsapp">
          <button data-delivered="true">Report delivered</button>
          <button data-delivered="false">Report failed</button>
        </span>
        <span data-channels="voice" data-reminder>
          <button data-action="acknowledge">Press 1 to confirm</button>
          <button data-action="snooze">Press 2 to snooze</button>
          <button data-action="opt_out">Press 9 twice to opt out</button>
        </span>
        <output></output>
      </article>
    </template>
    <script type="module">
      const CHANNEL_NAMES = {
        sms: 'Text',
        whatsapp: 'WhatsApp',
        email: 'E-mail',
        voice: 'Call',
      };
      const REFRESH_INTERVAL_MS = 500;

      const getJson = async path => (await fetch(path)).json();
      const postJson = (path, body) =>
        fetch(path, {
          method: 'POST',
          headers: { 'Content-Type': 'application/json' },
          body: JSON.stringify(body),
        });

      function createCard({ sent_at, message }) {
        const card = document
          .querySelector('template')
          .content.firstElementChild.cloneNode(true);
        const respond = async (kind, body) => {
          const response = await postJson(
            `outbox/entries/${message.id}/${kind}`,
            body,
          );
          card.querySelector('output').value = response.ok
            ? 'Sent'
            : `Failed with status ${response.status}`;
        };
        card.id = message.id;
        card.querySelector('.summary').textContent =
          `${CHANNEL_NAMES[message.channel]} to ${message.address} · ${new Date(sent_at).toLocaleTimeString()}`;
        card.querySelector('.text').textContent =
          message.channel === 'voice' ? message.subject : message.text;
        card.querySelector('a').href = message.reminder?.acknowledge_url;
        card.querySelector('form').onsubmit = event => {
          event.preventDefault();
          respond('reply', { text: event.target.reply.value });
        };
        card.onclick = ({ target: { dataset } }) => {
          if (dataset.action) respond('keypad', { action: dataset.action });
          if (dataset.delivered)
            respond('receipt', { is_delivered: dataset.delivered === 'true' });
        };
        for (const control of card.querySelectorAll('[data-channels]')) {
          if (
            ('reminder' in control.dataset && !message.reminder) ||
            !control.dataset.channels.includes(message.channel)
          )
            control.remove();
        }
        return card;
      }

      async function refreshPage() {
        const [{ now }, entries] = await Promise.all([
          getJson('clock'),
          getJson('outbox/entries'),
        ]);
        document.querySelector('#clock').textContent = new Date(
          now,
        ).toLocaleString();
        const newEntries = entries.filter(
          entry => !document.getElementById(entry.message.id),
        );
        document.querySelector('main').prepend(...newEntries.map(createCard));
      }

      for (const button of document.querySelectorAll('[data-minutes]')) {
        button.onclick = () =>
          postJson(`clock/advance?minutes=${button.dataset.minutes}`);
      }
      const pollServer = () =>
        refreshPage().catch(() => {
          document.querySelector('#clock').textContent = 'No connection';
        });
      pollServer();
      setInterval(pollServer, REFRESH_INTERVAL_MS);
    </script>
  </body>
</html>
