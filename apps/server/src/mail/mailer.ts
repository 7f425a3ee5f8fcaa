import nodemailer from 'nodemailer';

import type { Config } from '../config';

/** Mail is plain text, so names and notes need no escaping. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail(mail: Mail): Promise<unknown>;
}

export function createSmtpMailer(config: Config): Mailer {
  return nodemailer.createTransport(config.SMTP_URL, { from: config.MAIL_FROM });
}
