import { createTransport } from 'nodemailer';
import { SECOND_MS } from '../../utils/clock';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

/** A shopper is waiting, and nodemailer's own timeouts run to minutes. */
const TIMEOUT_MS = 8 * SECOND_MS;

export const smtpMailer = (url: string, from: string): Mailer => {
  const transport = createTransport({ url, connectionTimeout: TIMEOUT_MS, greetingTimeout: TIMEOUT_MS, socketTimeout: TIMEOUT_MS });
  return { send: async ({ to, subject, text }) => void (await transport.sendMail({ from, to: { name: '', address: to }, subject, text })) };
};
