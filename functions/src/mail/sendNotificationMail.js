import * as logger from "firebase-functions/logger";

import { runRateLimited } from "../rateLimits/runRateLimited.js";
import { sendMail } from "./sendMail.js";

/**
 * Sends `mail` within the rate limit of `action`, and returns whether it was
 * sent. For triggers, which have no caller to refuse.
 */
export async function sendNotificationMail(action, origin, mail) {
  try {
    return await runRateLimited(action, origin, () => sendMail(mail));
  } catch (error) {
    if (error.details?.reason !== "rate-limited") {
      throw error;
    }
    logger.warn(error.message);
    return false;
  }
}
