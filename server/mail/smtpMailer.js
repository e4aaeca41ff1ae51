import nodemailer from 'nodemailer';

/** Sends plain-text mail through the SMTP server at `url` (smtp:// or smtps://). */
export function createSmtpMailer({ url, from }) {
  const transport = nodemailer.createTransport(url);
  return {
    async sendMail({ to, subject, text }) {
      // An address object is never parsed as a list, so one recipient cannot become several.
      await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
    },
  };
}
