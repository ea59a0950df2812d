import { execFile } from 'node:child_process';
import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo, Server } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { json, text } from 'node:stream/consumers';
import { promisify } from 'node:util';

import { SMTPServer } from 'smtp-server';

import { requestCode, verifyCode } from '@/core/api/accounts';

import { clientFor } from './client';
import { createPostgresDatabase } from './databases';
import { BIN, startServerProcess } from './serverProcess';

export type Deployment = Awaited<ReturnType<typeof prepareDeployment>>;
export type ServeProcess = Awaited<ReturnType<Deployment['serve']>>;

export const UNKNOWN_MAILBOX = 'nobody@example.com';

export function runProgram(args: string[], env: NodeJS.ProcessEnv) {
  return promisify(execFile)(process.execPath, [BIN, ...args], { env });
}

async function listenOnLoopback(server: Server): Promise<string> {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return `127.0.0.1:${(server.address() as AddressInfo).port}`;
}

/** All that `serve` needs: an empty database, a media folder, a mail server and an SMS gateway. */
export async function prepareDeployment(postgresUrl: string) {
  const folder = await mkdtemp(join(tmpdir(), 'wine-tour-guide-'));
  const database = await createPostgresDatabase(postgresUrl);
  const sent: { to: string; text: string }[] = [];
  const processes: Awaited<ReturnType<typeof startServerProcess>>[] = [];
  const smsToken = randomUUID();

  const mail = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _, answer) =>
      answer(address === UNKNOWN_MAILBOX ? new Error(`No mailbox ${address}`) : null),
    onData(message, { envelope }, done) {
      // Reading fails when the sender is killed half-way.
      text(message).then((whole) => {
        sent.push({
          to: envelope.rcptTo[0]?.address ?? '',
          text: whole.split('\r\n\r\n')[1] ?? '',
        });
        done();
      }, done);
    },
  }).on('error', () => {});
  const sms = createServer(async (request, response) => {
    if (request.headers.authorization !== `Bearer ${smsToken}`) response.statusCode = 401;
    else sent.push((await json(request)) as (typeof sent)[number]);
    response.end();
  });

  const env = {
    DATABASE_URL: database.url,
    PUBLIC_URL: 'https://tours.example.com',
    SECRET: randomBytes(32).toString('hex'),
    PORT: '0',
    DATA_DIR: join(folder, 'work'),
    MEDIA_DIR: join(folder, 'media'),
    SMTP_URL: `smtp://${await listenOnLoopback(mail.server)}`,
    MAIL_FROM: 'tours@example.com',
    SMS_URL: `http://${await listenOnLoopback(sms)}/send`,
    SMS_TOKEN: smsToken,
  };

  return {
    env,
    folder,
    database,
    /** Mail and text messages, oldest first. */
    sent,
    /** Each process has a working folder of its own, as on another machine. */
    async serve(overrides: NodeJS.ProcessEnv = {}) {
      const DATA_DIR = join(folder, randomUUID());
      const server = await startServerProcess(['serve'], { ...env, DATA_DIR, ...overrides });
      processes.push(server);
      const as = (token: string | null) => clientFor(server.baseUrl, token);
      return {
        ...server,
        as,
        async signIn(contact = `${randomUUID()}@example.com`) {
          await as(null)(requestCode, { body: { contact } });
          const code = sent.findLast(({ to }) => to === contact)?.text.slice(0, 6) ?? '';
          const session = await as(null)(verifyCode, { body: { contact, code } });
          return { ...session, code, call: as(session.token) };
        },
      };
    },
    async stop() {
      await Promise.all(processes.map((server) => server.stop()));
      mail.close();
      sms.close();
      await database.drop();
      await rm(folder, { recursive: true, force: true });
    },
  };
}
