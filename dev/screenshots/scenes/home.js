import { LOGINS } from "../../seed/logins.js";

export const scenes = [
  { name: "home", login: LOGINS.client },
  { name: "home-new", login: LOGINS.newClient },
];
