import { uniq } from "es-toolkit";
import { z } from "zod";

import { createAction } from "../createAction.js";
import { requireDocument } from "../documents.js";

function parseDomain(domainText) {
  const domain = domainText.toLowerCase().replace(/^@/, "");
  if (!z.regexes.domain.test(domain)) {
    throw new Error(`"${domainText}" is not a domain, such as clinic.example`);
  }
  return domain;
}

export function formatDomains(emailDomains = []) {
  return emailDomains.join(",") || "any";
}

async function storeDomains(firestore, id, emailDomains) {
  const institution = await requireDocument(
    firestore.collection("institutions"),
    id,
  );
  await institution.ref.update({ emailDomains });
  return [
    `E-mail domains of ${institution.get("name")}: ${formatDomains(emailDomains)}`,
  ];
}

function setDomains(firestore, id, domainTexts) {
  const domains = domainTexts
    .join(" ")
    .trim()
    .split(/[\s,]+/)
    .map(parseDomain);
  return storeDomains(firestore, id, uniq(domains));
}

export function addDomainCommands(institutions) {
  institutions
    .command("set-domains")
    .description("limit new registrations to addresses at these domains")
    .argument("<id>", "an id from `institutions list`")
    .argument("<domain...>", "each domain; a subdomain needs its own entry")
    .action(createAction(setDomains));

  institutions
    .command("clear-domains")
    .description("let any address register with its code")
    .argument("<id>", "an id from `institutions list`")
    .action(createAction((firestore, id) => storeDomains(firestore, id, [])));
}
