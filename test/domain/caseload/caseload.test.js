import {
  filterClients,
  sortByClientName,
  sortCaseload,
} from "#domain/caseload/caseload";
import { disambiguateClientNames } from "#domain/caseload/clientNames";

import { buildSummary } from "../../support/caseload/summaries.js";

const NOW = "2027-02-10T12:00:00.000Z";

const getIds = (connections) => connections.map(({ id }) => id);

const caseload = [
  ["zoe", "Zoë O'Neill"],
  ["emile", "Émile Roux"],
  ["bram", "bram"],
].map(([id, clientName]) => ({
  id,
  clientId: id,
  clientName,
  clientEmail: `${id}@example.org`,
}));

test.each([
  [" o’neill ZOE ", ["zoe"]],
  ["bram@", ["bram"]],
  ["", ["zoe", "emile", "bram"]],
])("the search %j finds %j", (searchText, expectedIds) => {
  expect(getIds(filterClients(caseload, searchText))).toEqual(expectedIds);
});

test("sorts names whatever their case and accents", () => {
  const sorted = sortByClientName(caseload, "en");

  expect(getIds(sorted)).toEqual(["bram", "emile", "zoe"]);
});

test("clients without activity come last, by name", () => {
  const summary = buildSummary({ registrations: { lastDate: "2027-01-01" } });
  const [zoe, ...others] = caseload;

  const sorted = sortCaseload([...others, { ...zoe, summary }], "activity", {
    language: "en",
    now: NOW,
  });

  expect(getIds(sorted)).toEqual(["zoe", "bram", "emile"]);
});

test.each([
  ["two Sams", ["Sam|s.vos@a.nl", "sam|sk@a.nl"], ["Sam (s.vos)", "sam (sk)"]],
  [
    "two Sams with similar addresses",
    ["Sam|sam@a.nl", "Sam|sam@b.nl"],
    ["Sam (sam@a.nl)", "Sam (sam@b.nl)"],
  ],
  ["one Sam who reconnected", ["Sam|sam@a.nl", "Sam|sam@a.nl"], ["Sam", "Sam"]],
])("names %s", (_, clients, expectedNames) => {
  const connections = clients.map((client) => {
    const [clientName, clientEmail] = client.split("|");
    return { clientId: clientEmail, clientName, clientEmail };
  });
  const invite = { clientId: null, clientName: null, clientEmail: null };

  const named = disambiguateClientNames([...connections, invite, invite]);

  expect(named.map(({ clientName }) => clientName)).toEqual([
    ...expectedNames,
    null,
    null,
  ]);
});
