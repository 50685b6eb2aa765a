import { SECOND_MS } from '@/domain/time';
import { createTransport } from 'nodemailer';

import { setting } from '../settings';
import type { SmsSender } from './sms-sender';

/** nodemailer's own time-outs are minutes, and an SOS falls back to the phone after 8 seconds. */
const TIMEOUT_MS = 5 * SECOND_MS;
const IMPLICIT_TLS_PORT = 465;

export type GatewaySettings = {
  smtp: { host: string; port: number; auth: { user: string; pass: string } };
  from: string;
  /** Mail to `<digits>@<domain>` becomes an SMS. */
  domain: string;
};

export function readGatewaySettings(): GatewaySettings {
  return {
    smtp: {
      host: setting('SMTP_HOST'),
      port: Number(setting('SMTP_PORT')),
      auth: { user: setting('SMTP_USER'), pass: setting('SMTP_PASSWORD') },
    },
    from: setting('SMS_FROM'),
    domain: setting('SMS_GATEWAY_DOMAIN'),
  };
}

export function createGatewaySms(readSettings: () => GatewaySettings): SmsSender {
  return {
    async send(to, text) {
      const digits = /^\+(\d{8,15})$/.exec(to)?.[1];
      if (!digits) throw new Error('An SMS needs a number in E.164 form.');

      const { smtp, from, domain } = readSettings();
      const transport = createTransport({
        ...smtp,
        secure: smtp.port === IMPLICIT_TLS_PORT,
        requireTLS: true,
        dnsTimeout: TIMEOUT_MS,
        connectionTimeout: TIMEOUT_MS,
        greetingTimeout: TIMEOUT_MS,
        socketTimeout: TIMEOUT_MS,
      });
      await transport.sendMail({ from, to: `${digits}@${domain}`, text });
    },
  };
}
