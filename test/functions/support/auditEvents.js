import { queryAuditEvents } from "../../../functions/src/audit/auditEvents.js";
import { firestore } from "./functions.js";

export async function listAuditEvents(user, type) {
  const { docs } = await queryAuditEvents(firestore, user.id)
    .where("type", "==", type)
    .get();
  return docs.map((event) => event.data());
}
