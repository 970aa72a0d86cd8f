// First, because global options apply only to functions defined after them.
import "./config/initialize.js";

export { changePassword } from "./account/changePassword.js";
export { checkAccountDeletion } from "./account/checkAccountDeletion.js";
export {
  purgeAccountOnDeletion,
  purgeDeletedAccounts,
} from "./account/purgeTriggers.js";
export { registerClient } from "./account/registerClient.js";
export { registerTherapist } from "./account/registerTherapist.js";
export { requestAccountDeletion } from "./account/requestAccountDeletion.js";
export { requestSignInCode } from "./account/requestSignInCode.js";
export { revokeTokens } from "./account/revokeTokens.js";
export { verifySignInCode } from "./account/verifySignInCode.js";
export { getActivityNames } from "./activities/getActivityNames.js";
export { deleteOrphanedUploads } from "./chat/deleteOrphanedUploads.js";
export { handleNewMessage, handleReadReceipt } from "./chat/triggers.js";
export { copyDisplayName } from "./connections/copyDisplayName.js";
export { endConnection } from "./connections/endConnection.js";
export { sharePhoneNumber } from "./connections/sharePhoneNumber.js";
export { mailHelpTicket } from "./helpdesk/mailHelpTicket.js";
export { createInvite } from "./invites/createInvite.js";
export { deleteExpiredInvites } from "./invites/deleteExpiredInvites.js";
export { previewInvite } from "./invites/previewInvite.js";
export { redeemInvite } from "./invites/redeemInvite.js";
export { revokeInvite } from "./invites/revokeInvite.js";
export { mailNotice } from "./notices/mailNotice.js";
export { enrolSecondFactor } from "./secondFactor/enrolSecondFactor.js";
export { handleInstitutionChange } from "./secondFactor/handleInstitutionChange.js";
export { verifySecondFactor } from "./secondFactor/verifySecondFactor.js";
export { handleSessionChange } from "./sessions/handleSessionChange.js";
export { handlePush } from "./summaries/handlePush.js";
export { updateSummaries } from "./summaries/updateSummaries.js";
export { assignTask } from "./tasks/assignTask.js";
export { editAssignedTask } from "./tasks/editAssignedTask.js";
export { unassignTask } from "./tasks/unassignTask.js";
export { exportUserData } from "./transfer/exportUserData.js";
