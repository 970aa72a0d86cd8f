import { setTimeout as sleep } from "node:timers/promises";

import { getFirestore } from "firebase-admin/firestore";
import {
  onDocumentCreated,
  onDocumentWritten,
} from "firebase-functions/firestore";

import { SMTP_PASSWORD } from "../config/params.js";
import { mailUnreadMessage } from "./mailUnreadMessage.js";
import { updateChatSummary } from "./updateChatSummary.js";

function getConnectionRef({ params }) {
  return getFirestore().doc(`connections/${params.connectionId}`);
}

export const handleNewMessage = onDocumentCreated(
  {
    document: "connections/{connectionId}/messages/{messageId}",
    retry: true,
    secrets: [SMTP_PASSWORD],
  },
  async (event) => {
    const connectionRef = getConnectionRef(event);
    await updateChatSummary(connectionRef);
    await mailUnreadMessage(connectionRef, event.data.get("senderId"), sleep);
  },
);

export const handleReadReceipt = onDocumentWritten(
  { document: "connections/{connectionId}/readReceipts/{userId}", retry: true },
  (event) => updateChatSummary(getConnectionRef(event)),
);
