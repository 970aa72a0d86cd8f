export const DEV_PASSWORD = "tidenote-dev";

export const DEV_INSTITUTION = {
  id: "harbour-clinic",
  name: "Harbour Clinic",
  therapistCode: "HARBR2345678",
};

export const DEV_INVITE_CODE = "SEA2DAWN";

function createLogin(id, role, displayName) {
  return { id, role, displayName, email: `${id}@example.org` };
}

export const LOGINS = {
  client: createLogin("client", "client", "Robin"),
  soloClient: createLogin("solo", "client", "Alex"),
  newClient: createLogin("new", "client", "Kim"),
  therapist: createLogin("therapist", "therapist", "Sanne de Vries"),
  newTherapist: createLogin("new-therapist", "therapist", "Tom Bakker"),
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
