import { collection, getDocs, query, where } from "firebase/firestore/lite";

import { adminFirestore } from "../firebase/adminFirestore.js";

export const CONFIRMATION = "Thank you. We have your message.";

export async function sendTicket(app, { subject, message }) {
  await app.fill("Subject", subject);
  await app.fill("Message", message);
  await app.press("Send");
}

export async function readTickets(account) {
  const tickets = collection(adminFirestore, "helpTickets");
  const snapshot = await getDocs(
    query(tickets, where("userId", "==", account.id)),
  );
  return snapshot.docs.map((document) => document.data());
}
