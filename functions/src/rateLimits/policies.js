import { DAY_MS, HOUR_MS } from "../config/durations.js";

/**
 * Attempts allowed per account or address, by action. A guess counts only if it
 * fails, and any other action only if it succeeds.
 */
export const RATE_LIMIT_POLICIES = {
  guessSignInCode: { limit: 20, windowMs: DAY_MS, isGuess: true },
  guessSecondFactor: { limit: 20, windowMs: DAY_MS, isGuess: true },
  guessInstitutionCode: { limit: 10, windowMs: HOUR_MS, isGuess: true },
  guessInviteCode: { limit: 10, windowMs: HOUR_MS, isGuess: true },
  requestSignInCode: { limit: 10, windowMs: HOUR_MS, isGuess: false },
  enrolSecondFactor: { limit: 30, windowMs: HOUR_MS, isGuess: false },
  createInvite: { limit: 50, windowMs: HOUR_MS, isGuess: false },
  mailHelpTicket: { limit: 5, windowMs: HOUR_MS, isGuess: false },
  mailNotice: { limit: 10, windowMs: HOUR_MS, isGuess: false },
  mailUnreadMessage: { limit: 10, windowMs: HOUR_MS, isGuess: false },
};
