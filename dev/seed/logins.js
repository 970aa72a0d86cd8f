export const DEV_PASSWORD = "tidenote-dev";

export const DEV_INSTITUTION = {
  id: "harbour-clinic",
  name: "Harbour Clinic",
  therapistCode: "HARBR2345678",
  isSecondFactorRequired: false,
  crisisLine: {
    phone: "020 000 0000",
    country: "NL",
    hours: "every day, 17:00–09:00",
  },
};

export const SECOND_FACTOR_INSTITUTION = {
  id: "dune-practice",
  name: "Dune Practice",
  therapistCode: "DUNE23456789",
  isSecondFactorRequired: true,
};

/** The authenticator key of LOGINS.enrolledTherapist. */
export const DEV_SECOND_FACTOR_SECRET = "TIDENOTEDEVTIDENOTEDEVTIDENOTE22";

export const DEV_INVITE_CODE = "SEA2DAWN";

function createLogin(id, role, displayName) {
  return { id, role, displayName, email: `${id}@example.org` };
}

export const LOGINS = {
  client: createLogin("client", "client", "Robin"),
  soloClient: createLogin("solo", "client", "Alex"),
  newClient: createLogin("new", "client", "Kim"),
  dischargedClient: createLogin("discharged", "client", "Noa"),
  disconnectedClient: createLogin("disconnected", "client", "Lars Visser"),
  therapist: createLogin("therapist", "therapist", "Sanne de Vries"),
  newTherapist: createLogin("new-therapist", "therapist", "Tom Bakker"),
  enrolledTherapist: {
    ...createLogin("enrolled", "therapist", "Eva Smit"),
    institution: SECOND_FACTOR_INSTITUTION,
  },
  unenrolledTherapist: {
    ...createLogin("unenrolled", "therapist", "Daan Mulder"),
    institution: SECOND_FACTOR_INSTITUTION,
  },
  suspendedTherapist: createLogin("suspended", "therapist", "Iris de Boer"),
  clientOfSuspended: createLogin("client-of-suspended", "client", "Bo"),
  formerTherapist: createLogin(
    "former-therapist",
    "therapist",
    "Joost-Willem Meijer van Oud-Loosdrecht",
  ),
};

/** The therapist's caseload. */
export const CONNECTED_CLIENTS = [
  LOGINS.client,
  createLogin("amira", "client", "Amira Haddad"),
  createLogin("jonas", "client", "Jonas Peeters"),
  createLogin("mei", "client", "Mei Lin"),
  createLogin(
    "max",
    "client",
    "Maximiliane van den Boogaard-Featherstonehaugh",
  ),
];

export function getConnectedClient(clientId) {
  return CONNECTED_CLIENTS.find(({ id }) => id === clientId);
}

export function getConnectionId(client) {
  return `connection-${client.id}`;
}
