import { assertOnline } from "#services/app/connectivity";
import { flushUnshares } from "#services/consent/flushUnshares";
import { clearEndedSharing } from "#services/safetyPlan/safetyPlanWrites";

/**
 * Connects the client, but only once the server has every unshare. The
 * therapist could otherwise read those records.
 */
export async function redeemInvite(services, inviteCode, consentVersion) {
  assertOnline(services.connectivity);
  await clearEndedSharing(services);
  await flushUnshares(services);
  return services.callFunction("redeemInvite", { inviteCode, consentVersion });
}
