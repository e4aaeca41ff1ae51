import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { toIsoTime } from '../../domain/time.js';
import { createSmtpMailer } from '../../server/mail/smtpMailer.js';
import { LOOPBACK_HOST } from './loopback.js';

const MAX_MAIL_COUNT = 10_000;
const SENDER = 'Truepenny <no-reply@truepenny.example>';

/** An SMTP server on loopback that keeps what it receives in memory. */
export async function startMailbox(clock) {
  const mails = [];

  async function storeMail(stream, { rcptTo }) {
    const { subject, text } = await simpleParser(stream);
    const receivedAt = toIsoTime(clock.now());
    mails.unshift(
      ...rcptTo.map(({ address }) => ({ to: address.toLowerCase(), subject, text, receivedAt })),
    );
    mails.splice(MAX_MAIL_COUNT);
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData: (stream, session, callback) =>
      storeMail(stream, session.envelope).then(() => callback(), callback),
  });
  // A client that drops its connection is no reason to end the process.
  smtpServer.on('error', () => {});
  const listener = smtpServer.listen(0, LOOPBACK_HOST);
  await once(listener, 'listening');

  return {
    url: `smtp://${LOOPBACK_HOST}:${listener.address().port}`,
    listMails: (email) => mails.filter(({ to }) => !email || to === email),
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}

/** The production mailer, which can also wait for mail that is being sent in the background. */
export function createTrackedMailer(url) {
  const mailer = createSmtpMailer({ url, from: SENDER });
  let allDeliveries = Promise.resolve();
  return {
    sendMail(mail) {
      const delivery = mailer.sendMail(mail);
      allDeliveries = Promise.allSettled([allDeliveries, delivery]).then(() => {});
      return delivery;
    },
    waitForDeliveries: () => allDeliveries,
  };
}
