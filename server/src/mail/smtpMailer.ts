import { createTransport } from 'nodemailer';
import { CODE_LIFETIME_MINUTES } from '../auth/signInCodes.ts';
import type { Mailer } from './Mailer.ts';

const SMTP_TIMEOUT_MS = 10_000;

export function createSmtpMailer(smtpUrl: string, senderAddress: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async sendSignInCode(email, code) {
      await transport.sendMail({
        from: senderAddress,
        to: email,
        subject: 'Your Evenstep sign-in code',
        text: [
          `Your Evenstep sign-in code is ${code}`,
          `It works once and expires in ${CODE_LIFETIME_MINUTES} minutes.`,
          'If you did not ask for it, you can ignore this email.',
        ].join('\n\n'),
      });
    },
  };
}
