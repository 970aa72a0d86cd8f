import { createId } from "#domain/common/ids";
import { submitHelpTicket } from "#services/helpdesk/helpTickets";

import { createClient } from "../../support/account/accounts.js";
import { readDocument } from "../../support/firebase/adminFirestore.js";
import { startServices } from "../../support/app/appServices.js";

test("a retry after a lost reply succeeds and changes nothing", async () => {
  const { userServices } = await startServices({
    account: await createClient(),
  });
  const ticket = {
    id: createId(),
    subject: "Sync",
    message: "How does it work?",
  };
  await submitHelpTicket(userServices, ticket);
  const expected = await readDocument(`helpTickets/${ticket.id}`);

  await submitHelpTicket(userServices, ticket);

  expect(expected).toMatchObject(ticket);
  expect(await readDocument(`helpTickets/${ticket.id}`)).toEqual(expected);
});
