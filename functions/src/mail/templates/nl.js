export const nl = {
  signInCode: ({ code, validMinutes }) => ({
    subject: "Je code voor Tidenote",
    paragraphs: [
      "Vul deze code in Tidenote in:",
      code,
      `De code werkt één keer en is ${validMinutes} minuten geldig. Deel hem met niemand: Tidenote en je behandelaar vragen er nooit om.`,
      "Heb je geen code aangevraagd? Dan kun je deze e-mail negeren.",
    ],
  }),
  invite: ({ inviteCode, therapistName, institutionName, validDays }) => ({
    subject: "Je uitnodiging voor Tidenote",
    paragraphs: [
      `${therapistName} (${institutionName}) nodigt je uit in Tidenote.`,
      "Open de app en vul deze code in om aan je behandelaar te koppelen:",
      inviteCode,
      `De code werkt één keer en is ${validDays} dagen geldig. Voordat je bevestigt, zie je wat er wordt gedeeld.`,
      "Verwachtte je deze uitnodiging niet? Dan kun je deze e-mail negeren.",
    ],
  }),
  unreadMessage: () => ({
    subject: "Er staat iets voor je klaar in Tidenote",
    paragraphs: [
      "Je hebt een ongelezen bericht. Open Tidenote om het te lezen.",
      "Je kunt deze e-mails uitzetten in de app, bij Instellingen.",
    ],
  }),
  notice: () => ({
    subject: "Er staat iets voor je klaar in Tidenote",
    paragraphs: [
      "Er is een nieuwe melding voor je. Open Tidenote om die te bekijken.",
      "Je kunt deze e-mails uitzetten in de app, bij Instellingen.",
    ],
  }),
  helpTicket: ({ id, email, subject, message, errorLog }) => ({
    subject: `Tidenote-helpdeskvraag ${id}`,
    paragraphs: [
      `Van: ${email}`,
      `Onderwerp: ${subject}`,
      message,
      ...(errorLog ? [`Foutcodes:\n${errorLog}`] : []),
    ],
  }),
};
