import { CODE_LIFETIME_MINUTES } from '../../domain/credentials.js';

/** Resolves to whether the mail server accepted `mail`. */
async function deliverMail({ mailer, logger }, mail) {
  try {
    await mailer.sendMail(mail);
    return true;
  } catch ({ code, responseCode }) {
    // The error's text is left out, because an SMTP reply can quote the message.
    logger.error({ errorCode: code, responseCode }, 'Mail delivery failed');
    return false;
  }
}

/** The text is the same for every address and purpose. */
export function sendCodeMail(context, email, code) {
  return deliverMail(context, {
    to: email,
    subject: 'Your Truepenny code',
    text: [
      `Your Truepenny code is ${code}`,
      `It works once, for the next ${CODE_LIFETIME_MINUTES} minutes. Enter it only in the Truepenny app: we will never ask you for it.`,
      "If you didn't ask for a code, you can ignore this email.",
    ].join('\n\n'),
  });
}

export function sendPasswordChangedMail(context, email) {
  return deliverMail(context, {
    to: email,
    subject: 'Your Truepenny password was changed',
    text: [
      'Your Truepenny password was just changed, and your other devices were signed out.',
      `If this wasn't you, write to ${context.settings.supportEmail} right away.`,
    ].join('\n\n'),
  });
}
