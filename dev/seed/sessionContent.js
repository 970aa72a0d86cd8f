// Model-written sessions. A note is `[role of its author, text]`.

const ROBIN_SESSIONS = [
  {
    dayOffset: -35,
    hour: 10,
    agenda: "Getting to know each other\nWhat you would like to be different",
    notes: [
      [
        "therapist",
        "Low energy and a lot of worrying since the reorganisation at work. Nights are the hardest.\n\nOur goals: sleep better, see friends again, speak up in meetings.",
      ],
      [
        "client",
        "Odd to say it all out loud, but a relief too. I'll write down one moment a day, even a dull one.",
      ],
    ],
  },
  {
    dayOffset: -21,
    hour: 10,
    agenda: "Sleep and the shape of your day\nLooking at your journal together",
    topics: ["I keep cancelling on Noor"],
    notes: [
      [
        "therapist",
        "The better days in the journal nearly all start with going outside. Cancelling brings an hour of relief and an evening of guilt.",
      ],
      [
        "client",
        "Same getting-up time every day, weekends too. Phone charges in the kitchen. Ask Noor for something short, like a swim.",
      ],
    ],
  },
  {
    dayOffset: -7,
    hour: 10,
    agenda: "The team meeting\nTrying a thought record",
    topics: ["Lying awake going over what I said"],
    privateNote:
      "Brightens when the sea comes up. Perfectionism may be the thread; too early to name it.",
    notes: [
      [
        "therapist",
        "The thought: “They all think I'm not up to it.” Belief in it went from 85% to 40% once we had listed what people really said.",
      ],
      [
        "client",
        "Nobody has complained. I'm the only one still thinking about it on Friday.\n\nKinder version: I was nervous, and I still made my point.",
      ],
      [
        "therapist",
        "Until next time:\n1. One thought record after the team meeting\n2. Ring a friend, however briefly",
      ],
    ],
  },
  {
    dayOffset: 1,
    hour: 10,
    agenda: "How worry time went\nYour thought record",
    topics: ["What to tell my manager", "Sunday evenings are still hard"],
    privateNote:
      "Ask about Noor first. Leave ten minutes for the talk with the manager.",
  },
  { dayOffset: 15, hour: 10, agenda: "Halfway: looking back at our goals" },
];

const AMIRA_SESSIONS = [
  {
    dayOffset: -10,
    hour: 14,
    agenda: "What happens during a panic attack",
    notes: [
      [
        "therapist",
        "We drew the circle: racing heart, “I'll faint”, more fear, faster heart. Getting off the train ends it, and keeps the fear alive.",
      ],
      ["client", "I have never actually fainted. Not once."],
    ],
  },
  {
    isLive: true,
    agenda: "The first steps of your ladder\nChoosing the next one",
    topics: ["My sister's birthday in Utrecht"],
    notes: [
      [
        "therapist",
        "Two stops by train, three times. Fear peaked at 70, and fell to 30 by itself.",
      ],
      [
        "client",
        "The third time I even looked out of the window. Next: four stops.",
      ],
    ],
  },
];

export const SESSIONS_BY_CLIENT_ID = {
  client: ROBIN_SESSIONS,
  amira: AMIRA_SESSIONS,
  jonas: [
    {
      dayOffset: -12,
      hour: 16,
      agenda: "Going back to work, step by step",
      notes: [
        [
          "therapist",
          "Two mornings a week to begin with, and no e-mail on the other days.",
        ],
      ],
    },
    {
      dayOffset: 2,
      hour: 16,
      agenda: "The first two weeks back",
      topics: ["Saying no to extra projects"],
    },
    { dayOffset: -5, hour: 16, agenda: "The first week back", isMissed: true },
  ],
  max: [4, 18, 32].map((dayOffset, index) => ({
    dayOffset,
    hour: 11,
    seriesId: "session-max-1",
    agenda: index === 0 ? "Getting to know each other" : "",
  })),
};
