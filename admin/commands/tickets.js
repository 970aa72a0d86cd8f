import { sortBy } from "es-toolkit";

import { createAction } from "../createAction.js";
import { readQuery, readUser, requireDocument } from "../documents.js";
import { formatTimestamp } from "../format.js";

function quoteLines(text) {
  return text.split(/\r?\n/).map((line) => `  | ${line}`);
}

function formatTicket(ticket, author) {
  return [
    `Ticket:  ${ticket.id}`,
    `Date:    ${formatTimestamp(ticket.createdAt)}`,
    `From:    ${author.email} (${author.displayName})`,
    `Subject: ${ticket.subject}`,
    ...quoteLines(ticket.message),
    ...(ticket.errorLog ? ["Errors:", ...quoteLines(ticket.errorLog)] : []),
    "",
  ];
}

async function listTickets(firestore, options) {
  const status = options.closed ? "closed" : "open";
  const tickets = await readQuery(
    firestore.collection("helpTickets").where("status", "==", status),
  );
  const entries = await Promise.all(
    sortBy(tickets, [({ createdAt }) => createdAt.toMillis()]).map(
      async (ticket) =>
        formatTicket(ticket, await readUser(firestore, ticket.userId)),
    ),
  );
  return [...entries.flat(), `Tickets ${status}: ${tickets.length}.`];
}

async function closeTicket(firestore, id) {
  const ticket = await requireDocument(firestore.collection("helpTickets"), id);
  await ticket.ref.update({ status: "closed" });
  return [`Closed ${id}.`];
}

export function addTicketCommands(program) {
  const tickets = program
    .command("tickets")
    .description("read and close helpdesk tickets");

  tickets
    .command("list")
    .description("print the open tickets, oldest first")
    .option("--closed", "print the closed tickets instead")
    .action(createAction(listTickets));

  tickets
    .command("close")
    .description("mark a ticket as closed; its author gets no mail")
    .argument("<id>", "an id from `tickets list`")
    .action(createAction(closeTicket));
}
