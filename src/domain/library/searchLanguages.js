import { stemmer as stemDutch } from "@orama/stemmers/dutch";
import stemEnglish from "wink-porter2-stemmer";

const createWordSet = (text) => new Set(text.split(/\s+/));

/** By language: its stemmer, and the words of a query that name no topic. */
export const SEARCH_LANGUAGES = {
  en: {
    stemWord: stemEnglish,
    stopWords: createWordSet(`a about always am an and are as at be been but by
      can deal dealing do does every feel feeling feels for from had has have
      having how i if im in is it its ive just keep like make me my of on or really
      should so than that the then there they this time tips to very was what
      when which why will with you your`),
  },
  nl: {
    stemWord: stemDutch,
    hasClosedCompounds: true,
    stopWords: createWordSet(`aan al allemaal als altijd ben bij dan dat de die
      dit doe een elke en er erg ga heb hebben heeft heel het hoe ik in is je
      jij kun maar me met mij mijn mn moet naar nog of om omgaan ook op over s
      steeds te tegen tips van voel voelen voelt voor waarom wat word wordt zijn
      zo`),
  },
};
