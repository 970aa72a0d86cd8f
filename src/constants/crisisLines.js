/** The country code of a country that CRISIS_NUMBERS does not list. */
export const UNLISTED_COUNTRY = "OTHER";

// Mobile phones treat 112 as an emergency number in every country.
export const UNLISTED_NUMBERS = { emergency: "112", lines: [] };

// An operator confirms every number before a release: see docs/deployment.md.
export const CRISIS_NUMBERS = {
  AU: { emergency: "000", lines: [{ name: "Lifeline", phone: "13 11 14" }] },
  BE: {
    emergency: "112",
    lines: [
      { name: "Zelfmoordlijn", phone: "1813" },
      { name: "Centre de Prévention du Suicide", phone: "0800 32 123" },
    ],
  },
  CA: {
    emergency: "911",
    lines: [{ name: "9-8-8: Suicide Crisis Helpline", phone: "9-8-8" }],
  },
  DE: {
    emergency: "112",
    lines: [{ name: "TelefonSeelsorge", phone: "0800 111 0 111" }],
  },
  FR: {
    emergency: "112",
    lines: [
      { name: "Numéro national de prévention du suicide", phone: "3114" },
    ],
  },
  GB: { emergency: "999", lines: [{ name: "Samaritans", phone: "116 123" }] },
  IE: { emergency: "112", lines: [{ name: "Samaritans", phone: "116 123" }] },
  NL: {
    emergency: "112",
    lines: [{ name: "113 Zelfmoordpreventie", phone: "113" }],
  },
  NZ: {
    emergency: "111",
    lines: [{ name: "Need to talk? 1737", phone: "1737" }],
  },
  US: {
    emergency: "911",
    lines: [{ name: "988 Suicide & Crisis Lifeline", phone: "988" }],
  },
};
