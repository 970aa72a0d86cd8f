// A loopback SMTP server for the emulated functions. `GET /?to=ADDRESS` on the
// mailApi port lists the mails received. Recipients that start with
// "undeliverable" are rejected, to try the app against a failing mail server.
import { createServer } from "node:http";

import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

import { DEV_ENVIRONMENT, getEnvironment } from "./environments.js";

const environment = getEnvironment(process.env.GCLOUD_PROJECT);
const mails = [];

function checkRecipient({ address }, session, callback) {
  const isRejected = address.startsWith("undeliverable");
  callback(isRejected ? new Error("Recipient rejected") : null);
}

async function receiveMail(stream, { envelope }, callback) {
  const { subject, text, html, headerLines } = await simpleParser(stream);
  const recipients = envelope.rcptTo.map(({ address }) => address);
  mails.push({ recipients, subject, text, html, headerLines });
  if (environment === DEV_ENVIRONMENT) {
    console.log(`\nMail to ${recipients.join(", ")}: ${subject}\n${text}`);
  }
  callback();
}

function listMails(request, response) {
  const address = new URL(request.url, "http://127.0.0.1").searchParams.get(
    "to",
  );
  const matches = mails.filter((mail) => mail.recipients.includes(address));
  response.setHeader("Content-Type", "application/json");
  response.end(JSON.stringify(matches));
}

const smtpServer = new SMTPServer({
  allowInsecureAuth: true,
  disabledCommands: ["STARTTLS"],
  disableReverseLookup: true,
  onAuth: ({ username }, session, callback) =>
    callback(null, { user: username }),
  onRcptTo: checkRecipient,
  onData: receiveMail,
});
smtpServer.on("error", (error) => console.error(`SMTP: ${error.message}`));
smtpServer.listen(environment.ports.smtp, "127.0.0.1");

createServer(listMails).listen(environment.ports.mailApi, "127.0.0.1");
