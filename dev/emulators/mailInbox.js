// A loopback SMTP server for the emulated functions. `GET /?to=ADDRESS` on the
// mailApi port lists the mails received. Recipients that start with
// "undeliverable" are rejected, to try the app against a failing mail server.
// `POST /printing` waits until the inbox is idle, and then prints each new mail.
import { createServer } from "node:http";
import { setTimeout } from "node:timers/promises";

import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

import { getEnvironment } from "./environments.js";

// The seed's triggers can still send mail after the seed has ended.
const IDLE_INTERVAL_MS = 3000;

const environment = getEnvironment(process.env.GCLOUD_PROJECT);
const mails = [];
let isPrinting = false;

function checkRecipient({ address }, session, callback) {
  const isRejected = address.startsWith("undeliverable");
  callback(isRejected ? new Error("Recipient rejected") : null);
}

async function receiveMail(stream, { envelope }, callback) {
  const { subject, text, html, headerLines } = await simpleParser(stream);
  const recipients = envelope.rcptTo.map(({ address }) => address);
  mails.push({ recipients, subject, text, html, headerLines });
  if (isPrinting) {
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

async function enablePrinting(response) {
  let mailCount;
  do {
    mailCount = mails.length;
    await setTimeout(IDLE_INTERVAL_MS);
  } while (mails.length > mailCount);
  isPrinting = true;
  response.end();
}

function handleRequest(request, response) {
  return request.method === "POST" && request.url === "/printing"
    ? enablePrinting(response)
    : listMails(request, response);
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

createServer(handleRequest).listen(environment.ports.mailApi, "127.0.0.1");
