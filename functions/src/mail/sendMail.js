import * as logger from "firebase-functions/logger";
import { createTransport } from "nodemailer";

import { SECOND_MS } from "../config/durations.js";
import {
  MAIL_FROM,
  SMTP_HOST,
  SMTP_PASSWORD,
  SMTP_PORT,
  SMTP_REQUIRE_TLS,
  SMTP_USER,
} from "../config/params.js";

const IMPLICIT_TLS_PORT = 465;
const MIN_PERMANENT_RESPONSE_CODE = 500;
const SMTP_TIMEOUT_MS = 15 * SECOND_MS;

function createSmtpTransport() {
  const user = SMTP_USER.value();
  return createTransport({
    host: SMTP_HOST.value(),
    port: SMTP_PORT.value(),
    secure: SMTP_PORT.value() === IMPLICIT_TLS_PORT,
    requireTLS: SMTP_REQUIRE_TLS.value(),
    auth: user ? { user, pass: SMTP_PASSWORD.value() } : undefined,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
}

/**
 * Sends a plain-text mail, and returns `{ isSent, isRetryable }`. Every failure
 * is retryable except a permanent rejection of the recipient.
 * The calling function must list SMTP_PASSWORD in its `secrets`.
 */
export async function sendMail({ to, replyTo, subject, text }) {
  try {
    await createSmtpTransport().sendMail({
      from: MAIL_FROM.value(),
      to,
      replyTo,
      subject,
      text,
    });
    return { isSent: true, isRetryable: false };
  } catch ({ code, command, responseCode }) {
    // The error's message can quote the recipient, so it is not logged.
    logger.error("SMTP delivery failed", { code, command, responseCode });
    const isRecipientRejected =
      command === "RCPT TO" && responseCode >= MIN_PERMANENT_RESPONSE_CODE;
    return { isSent: false, isRetryable: !isRecipientRejected };
  }
}
