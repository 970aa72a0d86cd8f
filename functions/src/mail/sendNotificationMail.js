import * as logger from "firebase-functions/logger";

import { runRateLimited } from "../rateLimits/runRateLimited.js";
import { sendRequiredMail } from "./sendRequiredMail.js";

function isFinalFailure({ details }) {
  return details?.reason === "rate-limited" || details?.isRetryable === false;
}

/**
 * Sends `mail` within the rate limit of `action`, for a trigger with
 * `retry: true`. Returns false over the limit or for a rejected recipient. Any
 * other failure throws, so that the platform redelivers the event with backoff.
 * `releaseReservation` runs first whenever the mail was not sent.
 */
export async function sendNotificationMail(
  action,
  origin,
  mail,
  releaseReservation,
) {
  try {
    await runRateLimited(action, origin, () => sendRequiredMail(mail));
    return true;
  } catch (error) {
    await releaseReservation?.();
    if (!isFinalFailure(error)) {
      throw error;
    }
    logger.warn(error.message);
    return false;
  }
}
