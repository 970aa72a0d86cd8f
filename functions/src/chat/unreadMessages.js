import { Timestamp } from "firebase-admin/firestore";

const NEVER_READ = Timestamp.fromMillis(0);

/** `connection` is a snapshot. */
export function getOtherMemberId(connection, memberId) {
  const { clientId, therapistId } = connection.data();
  return memberId === clientId ? therapistId : clientId;
}

/** Returns the query for what `readerId` has not read, oldest first. */
export async function queryUnreadMessages(connection, readerId) {
  const receipt = await connection.ref
    .collection("readReceipts")
    .doc(readerId)
    .get();
  return connection.ref
    .collection("messages")
    .where("senderId", "==", getOtherMemberId(connection, readerId))
    .where("sentAt", ">", receipt.get("readAt") ?? NEVER_READ)
    .orderBy("sentAt");
}
