// The production SMS sender, against a real SMTP server that each test starts on loopback.
import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { LOOPBACK } from '@/dev/project';
import { createGatewaySms, readGatewaySettings } from '@/functions/src/sms/gateway-sms';
import { trySms } from '@/functions/src/sms/try-sms';

import { catchErrorLog } from '../support/server-log';

const PHONE = '+8801812345678';
const SETTINGS = {
  SMTP_HOST: LOOPBACK,
  SMTP_USER: 'pothmil',
  SMTP_PASSWORD: 'a password',
  SMS_FROM: 'sms@pothmil.test',
  SMS_GATEWAY_DOMAIN: 'gateway.test',
};

/** The test server's certificate is self-signed. */
const sms = createGatewaySms(() => {
  const settings = readGatewaySettings();
  return { ...settings, smtp: { ...settings.smtp, tls: { rejectUnauthorized: false } } };
});

const REFUSING = {
  onRcptTo: ({ address }, session, done) => done(new Error(`No route to ${address}`)),
};

let server;

async function startGateway(behaviour = {}) {
  const heard = { logins: [], mails: [] };
  server = new SMTPServer({
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth({ username, password }, session, done) {
      heard.logins.push({ username, password, isEncrypted: session.secure });
      done(null, { user: username });
    },
    async onData(stream, { envelope }, done) {
      const { text, html } = await simpleParser(stream);
      heard.mails.push({
        to: envelope.rcptTo.map(({ address }) => address),
        text: text.trim(),
        html,
      });
      done();
    },
    ...behaviour,
  });
  // A sender that hangs up is an error to the server, and here it is what some tests expect.
  server.on('error', () => {});
  await once(server.listen(0, LOOPBACK), 'listening');
  jest.replaceProperty(process, 'env', {
    ...process.env,
    ...SETTINGS,
    SMTP_PORT: String(server.server.address().port),
  });
  return heard;
}

afterEach((done) => server.close(done));

test('Bangla text reaches the gateway address of the number', async () => {
  const { mails } = await startGateway();

  await sms.send(PHONE, '012345 আপনার পথমিল কোড।');

  expect(mails).toMatchObject([
    { to: ['8801812345678@gateway.test'], text: '012345 আপনার পথমিল কোড।' },
  ]);
});

test.each(['<b>Rumi</b>', 'Rumi\nBcc: other@gateway.test\n.\n'])(
  'the name %j stays plain text, sent to one address',
  async (name) => {
    const { mails } = await startGateway();

    await sms.send(PHONE, `${name} needs help`);

    expect(mails).toEqual([
      { to: ['8801812345678@gateway.test'], text: `${name} needs help`, html: false },
    ]);
  },
);

test('the password travels encrypted', async () => {
  const { logins } = await startGateway();

  await sms.send(PHONE, 'Hello');

  expect(logins).toEqual([{ username: 'pothmil', password: 'a password', isEncrypted: true }]);
});

test('a server with no TLS is not given the password', async () => {
  const { logins } = await startGateway({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
  });

  await expect(sms.send(PHONE, 'Hello')).rejects.toMatchObject({ code: 'ETLS' });
  expect(logins).toEqual([]);
});

test('the production settings refuse a certificate that nobody vouches for', async () => {
  await startGateway();

  await expect(createGatewaySms(readGatewaySettings).send(PHONE, 'Hello')).rejects.toThrow(
    /certificate/,
  );
});

test('a refusal counts as failed, and is logged without the number', async () => {
  const log = catchErrorLog();
  await startGateway(REFUSING);

  expect(await trySms({ sms }, PHONE, 'Hello')).toBe('failed');
  expect(log).toHaveBeenCalledWith(expect.stringContaining('No route to …@gateway.test'));
});

test('a gateway that hangs is given up on', async () => {
  await startGateway({ onRcptTo() {} });

  await expect(sms.send(PHONE, 'Hello')).rejects.toMatchObject({ code: 'ETIMEDOUT' });
}, 15_000);

test('anything but an E.164 number is refused', async () => {
  await startGateway();

  await expect(sms.send('01812-345678', 'Hello')).rejects.toThrow('E.164');
});

test.each([...Object.keys(SETTINGS), 'SMTP_PORT'])('a missing %s fails by name', async (name) => {
  await startGateway();
  delete process.env[name];

  expect(readGatewaySettings).toThrow(`${name} is missing`);
});
