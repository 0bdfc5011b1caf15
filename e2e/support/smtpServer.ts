import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import concurrently from 'concurrently';

/** Starts an SMTP server on loopback that stores what it receives in a Maildir. */
export async function startSmtpServer() {
  const { default: getPort } = await import('get-port');
  const port = await getPort({ host: '127.0.0.1' });
  const directory = mkdtempSync(join(tmpdir(), 'belfry-smtp-'));
  const inboxDirectory = join(directory, 'mail', 'new');
  const { commands, result } = concurrently(
    [
      `poetry -C server run -- python -m aiosmtpd --nosetuid --listen 127.0.0.1:${port} --class aiosmtpd.handlers.Mailbox "${directory}/mail"`,
    ],
    { raw: true },
  );
  const exited = Promise.allSettled([result]);

  return {
    settings: {
      GATEWAY_CHANNELS: '["email"]',
      SMTP_HOST: '127.0.0.1',
      SMTP_PORT: String(port),
      SMTP_SECURITY: 'none',
      SMTP_FROM_ADDRESS: 'belfry@example.com',
    },
    /** Returns each message's source, without quoted-printable soft line breaks. */
    listMessages: () =>
      readdirSync(inboxDirectory).map(name =>
        readFileSync(join(inboxDirectory, name), 'utf8').replace(/=\r?\n/g, ''),
      ),
    async stop() {
      commands.forEach(command => command.kill('SIGKILL'));
      await exited;
      rmSync(directory, { recursive: true });
    },
  };
}
