// What someone has typed, ready to be compared with the words of many places.
import { COST } from './costs.js';
import { areOneSlipApart, maySlip, spellingsOf } from './spellings.js';
import { numbersAmong, runsOf, tokensOf, wordsIn } from './tokens.js';
import { isNumber } from './words.js';

const MOST_TYPED_JOINED = 4;
const MOST_STORED_JOINED = 6;

/** Calls `visit(from, to, text)` for each stretch of words, joined. Two numbers never join: "1 2" is not 12. */
function eachStretch(words, most, visit) {
  for (let from = 0; from < words.length; from += 1) {
    let text = '';
    for (let at = from; at < Math.min(words.length, from + most); at += 1) {
      if (at > from && isNumber(words[at]) && isNumber(words[at - 1])) break;
      text += words[at];
      visit(from, at + 1, text);
    }
  }
}

function spansOf(tokens) {
  const spans = [];
  for (const part of runsOf(tokens)) {
    // The letter of "Mill Lane 12 a" begins no word. That of "12 N Main Street" may.
    const suffixes = numbersAmong(part).flatMap(([number, ...later]) =>
      later.filter(
        ({ word, gap }) => /^\D$/.test(word) && (!gap || (number !== part[0] && number.word.length < 4)),
      ),
    );
    eachStretch(wordsIn(part), MOST_TYPED_JOINED, (from, to, text) => {
      const members = part.slice(from, to);
      const speltOut = members.map((token) => token.speltOut).join('');
      spans.push({
        tokens: members,
        text,
        spellings: [...new Set([...new Set([text, speltOut])].flatMap(spellingsOf))],
        isLast: members.at(-1) === tokens.at(-1),
        isSuffix: suffixes.includes(members[0]),
      });
    });
  }
  return spans.filter(({ isSuffix, tokens: members }) => !isSuffix || (members.length > 1 && members[0].gap));
}

function costOfReading({ text, spellings, tokens, isLast }, stored, isOneWord) {
  if (spellings.includes(stored)) return text === stored ? 0 : COST.otherSpelling;
  if (isLast && stored.startsWith(text) && (isOneWord || tokens.length === 1) && !/^\d{1,3}$/.test(text))
    return isOneWord ? COST.beingTyped : COST.cutShort;
  if (tokens[0].role || isNumber(text)) return null;
  if (isOneWord && stored.startsWith(text)) return COST.cutShort;
  const slipped = (spelling) => spelling.length >= text.length - 1 && areOneSlipApart(spelling, stored);
  return spellings.some(slipped) && maySlip(text) && maySlip(stored) ? COST.slip : null;
}

/** Takes the best pairings first, each stored and each typed word once. */
function choose(pairings, words) {
  const chosen = [];
  const overlap = (a, b) =>
    (a.from < b.to && b.from < a.to) || a.tokens.some((token) => b.tokens.includes(token));
  for (const pairing of pairings) if (!chosen.some((other) => overlap(pairing, other))) chosen.push(pairing);
  chosen.sort((a, b) => a.from - b.from);
  return {
    tokens: chosen.flatMap(({ tokens }) => tokens),
    untyped: words.filter((_, at) => !chosen.some(({ from, to }) => from <= at && at < to)),
    cost: chosen.reduce((sum, { cost }) => sum + cost, 0),
    guessed: chosen.some(({ cost }) => cost > COST.otherSpelling),
  };
}

export function readQuery(text) {
  const tokens = tokensOf(text);
  const spans = spansOf(tokens);
  const numberedParts = new Set(
    tokens.filter(({ word, role }) => isNumber(word) && !role).map(({ part }) => part),
  );
  const readings = new Map();

  /** The spans that may mean these stored words, of which the last is `lastWord`. */
  function readingsOf(stored, lastWord) {
    const key = `${stored} ${lastWord.length}`;
    if (!readings.has(key)) {
      const found = [];
      for (const span of spans) {
        const cost = costOfReading(span, stored, stored === lastWord);
        const reachesLastWord =
          cost <= COST.otherSpelling || span.text.length > stored.length - lastWord.length;
        if (cost !== null && reachesLastWord) found.push({ tokens: span.tokens, cost });
      }
      readings.set(key, found);
    }
    return readings.get(key);
  }

  /**
   * Finds the `words` of a name among the `free` tokens of one part of the text. Gives the `tokens` that spell them, in
   * the name's order, the words left `untyped`, the `cost` of the differences, and whether any had to be `guessed`.
   */
  function find(words, free) {
    const byPart = new Map();
    eachStretch(words, MOST_STORED_JOINED, (from, to, stored) => {
      for (const reading of readingsOf(stored, words[to - 1])) {
        if (!reading.tokens.every((token) => free.includes(token))) continue;
        const { part } = reading.tokens[0];
        if (!byPart.has(part)) byPart.set(part, []);
        byPart.get(part).push({ from, to, tokens: reading.tokens, cost: reading.cost });
      }
    });
    let best = { found: { tokens: [], untyped: words, cost: 0, guessed: false }, misfit: Infinity };
    for (const [part, pairings] of byPart) {
      pairings.sort((a, b) => a.cost - b.cost || b.to - b.from - (a.to - a.from));
      const found = choose(pairings, words);
      // Of "Mill Lane Garage, 4 Mill Lane", the street is in the part with the number.
      const misfit = found.cost + COST.strayWords * found.untyped.length - (numberedParts.has(part) ? 1 : 0);
      if (misfit < best.misfit) best = { found, misfit };
    }
    return best.found;
  }

  return { text, tokens, spans, find };
}
