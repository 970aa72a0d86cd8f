// An association with medication, alcohol or another drug could imply advice to
// stop or to take it. A false positive only omits a sentence, so the lists are
// broad. They cover English and Dutch, and the general terms of other languages
// that a Daylio diary may be in.
import { normalizeSearchText } from "#domain/common/text";

/** Match anywhere in a word, for compounds such as "slaapmedicatie". */
const SUBSTANCE_STEMS = `
  medica medici medizin medikament medyk farmac pharma tablet capsule prescri
  inject antidepress antipsych antibio antihist anticoncept contracept
  painkill pijnstill slaapmiddel slaappil geneesmiddel kalmering sedativ
  tranquili benzo supplement vitamin inhaler ssri snri
  sertralin citalopram oxetin fluvoxamin faxin mirtazapin bupropion trazodon
  triptylin ipramin agomelatin lithium lamotrigin valpro carbamazepin topiram
  quetiapin olanzapin clozapin peridon peridol piprazol lurasidon azepam azolam
  zolpidem zopiclon buspiron gabalin gabapentin propranolol hydroxyzin
  promethazin melatonin phenidat fenidaat phetamin fetamin modafinil ketamin
  naltrexon methadon codein oxycodon tramadol morfin morphin paracetamol
  ibuprofen naproxen aspirin insulin thyroxin
  prozac zoloft lexapro cipralex cipramil celexa seroxat paxil effexor efexor
  cymbalta wellbutrin remeron lamictal depak seroquel zyprexa abilify risperdal
  haldol xanax valium ativan temesta seresta klonopin rivotril ritalin concerta
  medikinet adderall vyvanse elvanse strattera tylenol advil
  alcohol alkohol alcool drink drank drunk dronken booz liquor likeur cocktail
  whisk vodka wodka tequila jenever cognac champagne prosecco bourbon aperiti
  aperol borrel zuip hangover hungover bier wijn cervez cervej
  cannabis marijuana marihuana cocain ecstasy
  алкогол пиво вино лекарств таблетк 酒 薬 药 藥
  💊 💉 🍷 🍺 🍻 🥂 🥃 🍸 🍹 🍾 🍶
`;

/** Match a whole word, or its plural or diminutive: "gin" is in "jogging". */
const SUBSTANCE_WORDS = `
  med pil pill pille pillen pilletje pilule pastilla remedio dose dosis dosage
  dosering mg prn hrt ambien drug
  beer wine wein rotwein weisswein vin vino vinho birra piwo pils pint ale lager
  cider gin rum brandy sherry port cava sake spirits shot bar pub kroeg kater
  tipsy nightcap sober sobriety nuchter aangeschoten
  weed wiet hasj joint blowen geblowd thc cbd xtc mdma coke
`;

const toAlternatives = (list) => list.trim().split(/\s+/).join("|");

const SUBSTANCE_PATTERN = new RegExp(
  `${toAlternatives(SUBSTANCE_STEMS)}|(?:^|[^a-z])(?:${toAlternatives(SUBSTANCE_WORDS)})(?:t?je)?s?(?![a-z])`,
);

/** Returns whether an activity's `name` refers to medication, alcohol or a drug. */
export function isSubstanceName(name) {
  return SUBSTANCE_PATTERN.test(normalizeSearchText(name));
}
