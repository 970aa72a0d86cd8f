import { AppError } from "#domain/errors";
import { assertOnline } from "#services/app/connectivity";
import { countPendingUnshares } from "#services/journal/registrationWrites";

/**
 * Connects the client, but only once the server has every change to private and
 * every deletion. The therapist could otherwise read those registrations.
 */
export async function redeemInvite(services, inviteCode) {
  assertOnline(services.connectivity);
  if (countPendingUnshares(services) > 0) {
    await services.sync.syncNow();
  }
  if (countPendingUnshares(services) > 0) {
    throw new AppError("unshare-pending");
  }
  return services.callFunction("redeemInvite", { inviteCode });
}
