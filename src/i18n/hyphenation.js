const SOFT_HYPHEN = '\u00ad';
const WORDS = /[a-zäöüß]+/gi;
const MIN_WORD_LENGTH = 11;
/** The halves of a German word land far apart in Arabic, so only a word that may exceed a line breaks there. */
const MIN_RIGHT_TO_LEFT_WORD_LENGTH = 24;

/** A long word may break after these parts of German compounds, if at least four letters follow. */
const LEADING_PARTS = `
  allein antrags arbeitgeber arbeits aufenthalts aufnahme ausländer baby begleit bett blauschimmel bundes butter
  chorion chromosomen doppler durchschnitts eltern erwerbs familien feiertags frauen geburts gehalts geld
  gemeinde general geschlechts gesichts glukose grund hebammen heits intensiv internet kalender keits
  kinder kinds klinik kranken lebens lieblings mehrlings mutter nacken namens neugeborenen nieder personal
  personen pflicht pränatal rhesus risiko schafts schild schutz schwangeren schweine selbst sorge sprach
  staats standes standort steuer stoff säuglings tages tions täts ultraschall umstands ungs unterhalts
  urlaubs versicherten voraus wasser wechsel wochen zucker zusammen zusatz`;

/** A long word may break before these parts, if at least four letters precede. */
const TRAILING_PARTS = `
  adoption anästhesie apotheke ausstattung bedürftig behandlung berat bericht bescheinig bestätig bewerber biopsie
  daten dienst durchmesser einkommen ergebnis erklär erkrank geld gesetz gespräch gravidität gung impfung
  infektion keit klinik knochen leistung linderung losigkeit lungen messung mittel nachweis nisier papiere
  person praxis risier schaft schein schutz schwanger screening seelsorge stell termin thermometer tokogra
  ultraschall untersuch urkunde vereinbar versicher verweiger zentr zuschuss überschreit`;

function toAlternatives(parts) {
  return parts.trim().split(/\s+/).join('|');
}

const BREAK_AFTER = new RegExp(`(?:${toAlternatives(LEADING_PARTS)})(?=[a-zäöüß]{4})`, 'gi');
const BREAK_BEFORE = new RegExp(`[a-zäöüß]{4}(?=${toAlternatives(TRAILING_PARTS)})`, 'gi');

function hyphenateWord(word) {
  return word.replace(BREAK_AFTER, `$&${SOFT_HYPHEN}`).replace(BREAK_BEFORE, `$&${SOFT_HYPHEN}`);
}

/** Returns the letter count from which words are hyphenated, or null if lines are long enough for all. */
export function getMinHyphenatedLength({ hasShortLines, hasLargeText, isRightToLeft }) {
  if (!hasShortLines) return null;
  return isRightToLeft && !hasLargeText ? MIN_RIGHT_TO_LEFT_WORD_LENGTH : MIN_WORD_LENGTH;
}

/** Returns `text` with soft hyphens inside its German compounds of at least `minWordLength` letters. */
export function insertSoftHyphens(text, minWordLength = MIN_WORD_LENGTH) {
  return text.replace(WORDS, (word) => (word.length >= minWordLength ? hyphenateWord(word) : word));
}

export function hasSoftHyphen(text) {
  return text.includes(SOFT_HYPHEN);
}
