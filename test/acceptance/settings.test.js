import { createClient } from "../support/accounts.js";
import { CONFIRMATION, readTickets, sendTicket } from "../support/helpdesk.js";
import { launchSettings } from "../support/settings.js";

test("check 12: a helpdesk ticket is confirmed and stored", async () => {
  const client = await createClient();
  const app = await launchSettings(client, "Helpdesk");
  const ticket = {
    subject: "New phone",
    message: "Does my journal come along?",
  };

  await sendTicket(app, ticket);

  expect(await app.findByText(CONFIRMATION)).toBeVisible();
  expect(await readTickets(client)).toMatchObject([
    { ...ticket, status: "open" },
  ]);
});
