import { createCallableError } from "../callables/errors.js";
import { sendMail } from "./sendMail.js";

/** Sends `mail`, or throws "mail-not-sent" with `details.isRetryable`. */
export async function sendRequiredMail(mail) {
  const { isSent, isRetryable } = await sendMail(mail);
  if (!isSent) {
    throw createCallableError("mail-not-sent", "SMTP delivery failed", {
      isRetryable,
    });
  }
}
