import { createBackOffice } from "./support/backOffice.js";

let backOffice;

beforeEach(async () => {
  backOffice = createBackOffice();
  await backOffice.addUser("robin", "client", "Robin");
});

const runCommand = (...commandArguments) =>
  backOffice.runCommand("tickets", ...commandArguments);

function addTicket(id, fields) {
  return backOffice.writeData(`helpTickets/${id}`, {
    id,
    userId: "robin",
    subject: "Export",
    message: "Hello,\nWhere is my export?",
    status: "open",
    createdAt: new Date("2027-01-07T09:30:00Z"),
    ...fields,
  });
}

async function listTicketIds(...options) {
  return (await runCommand("list", ...options)).match(/(?<=^Ticket: +)\S+/gm);
}

test("list prints a ticket with its author and whole message", async () => {
  await addTicket("first");

  expect((await runCommand("list")).split("\n")).toEqual([
    "Ticket:  first",
    "Date:    2027-01-07 09:30 UTC",
    "From:    robin@example.org (Robin)",
    "Subject: Export",
    "  | Hello,",
    "  | Where is my export?",
    "",
    "Tickets open: 1.",
    "",
  ]);
});

test("list prints an attached error log", async () => {
  await addTicket("first", { errorLog: "sync.tasks: unavailable" });

  expect(await runCommand("list")).toContain(
    "Errors:\n  | sync.tasks: unavailable",
  );
});

test("list puts the oldest ticket first", async () => {
  await addTicket("newer");
  await addTicket("older", { createdAt: new Date("2027-01-01") });

  expect(await listTicketIds()).toEqual(["older", "newer"]);
});

test("list prints no control character that a user wrote", async () => {
  await addTicket("first", {
    subject: "Export\nTicket:  forged",
    message: "\u001b[2JHello",
  });

  expect(await runCommand("list")).toContain(
    "Subject: Export Ticket:  forged\n  |  [2JHello",
  );
});

test("close moves a ticket to list --closed", async () => {
  await addTicket("first");
  await addTicket("second");

  await runCommand("close", "first");

  expect(await listTicketIds()).toEqual(["second"]);
  expect(await listTicketIds("--closed")).toEqual(["first"]);
});

test("close refuses an unknown id", async () => {
  await expect(runCommand("close", "first")).rejects.toThrow(
    'id "first" does not exist in helpTickets',
  );
});
