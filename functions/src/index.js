// First, because global options apply only to functions defined after them.
import "./config/initialize.js";

export {
  purgeAccountOnDeletion,
  purgeDeletedAccounts,
} from "./account/purgeTriggers.js";
export { requestAccountDeletion } from "./account/requestAccountDeletion.js";
export { revokeTokens } from "./account/revokeTokens.js";
export { deleteOrphanedUploads } from "./chat/deleteOrphanedUploads.js";
export { handleNewMessage, handleReadReceipt } from "./chat/triggers.js";
export { copyDisplayName } from "./connections/copyDisplayName.js";
export { createInvite } from "./connections/createInvite.js";
export { deleteExpiredInvites } from "./connections/deleteExpiredInvites.js";
export { endConnection } from "./connections/endConnection.js";
export { previewInvite } from "./connections/previewInvite.js";
export { redeemInvite } from "./connections/redeemInvite.js";
export { revokeInvite } from "./connections/revokeInvite.js";
export { exportUserData } from "./export/exportUserData.js";
export { mailHelpTicket } from "./helpdesk/mailHelpTicket.js";
export { deleteSessionContent } from "./sessions/deleteSessionContent.js";
export { requestSignInCode } from "./signIn/requestSignInCode.js";
export { verifySignInCode } from "./signIn/verifySignInCode.js";
export { assignTask } from "./tasks/assignTask.js";
export { unassignTask } from "./tasks/unassignTask.js";
export { registerClient } from "./users/registerClient.js";
export { registerTherapist } from "./users/registerTherapist.js";
