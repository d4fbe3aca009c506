/** The cost of inserting, deleting or replacing a sound that no table below lists. */
const FULL_COST = 100;

const INSERTION_COSTS = {
  DEO: 5,
  NSy: 10,
  hw: 20,
  o: 35,
  ae: 40,
  uU: 50,
  A: 60,
  i: 70,
};

/** Pairs of sounds by the cost of replacing one with the other. */
const REPLACEMENT_COSTS = {
  'aA oO gG jG nN sS eE uU': 0,
  'aO EA EO Ea Ei Eo Eu': 10,
  'yi ye wo wu wU wy': 15,
  'ei ou oU ae AU': 25,
  'bv cs wb wv': 30,
  'ao Ao aU Ou OU Oe pf sj': 40,
  'AO Ae au Au ai': 50,
  'Db Dd Dk Dl Dm Dn Dp Dt': 60,
  'Ai Oi eo eu io iu gj ck dr jy mn': 65,
};

const CODE_COUNT = 128;
const insertionCosts = new Uint8Array(CODE_COUNT).fill(FULL_COST);
const replacementCosts = new Uint8Array(CODE_COUNT ** 2).fill(FULL_COST);

for (const [sounds, cost] of Object.entries(INSERTION_COSTS)) {
  for (const sound of sounds) {
    insertionCosts[sound.charCodeAt(0)] = cost;
  }
}
for (const [pairs, cost] of Object.entries(REPLACEMENT_COSTS)) {
  for (const pair of pairs.split(' ')) {
    const [first, second] = [pair.charCodeAt(0), pair.charCodeAt(1)];
    replacementCosts[first * CODE_COUNT + second] = cost;
    replacementCosts[second * CODE_COUNT + first] = cost;
  }
}
for (let code = 0; code < CODE_COUNT; code++) {
  replacementCosts[code * CODE_COUNT + code] = 0;
}

export interface PhoneticDistance {
  /** The cost of turning the query key into the whole key. */
  whole: number;
  /** The cost of turning the query key into the nearest prefix of the key. */
  prefix: number;
}

/**
 * Returns a function that measures the weighted edit distance from `queryKey`.
 * A distance above `maxCost` may be reported as Infinity.
 */
export function createDistanceMeasure(queryKey: string, maxCost: number) {
  const codes = queryKey.split('').map(sound => sound.charCodeAt(0));
  const { length } = codes;
  const firstRow = [0];
  codes.forEach((code, index) =>
    firstRow.push(firstRow[index]! + insertionCosts[code]!),
  );

  // Indexed loops and comparisons: iterators and Math.min are slow without a JIT.
  return function measureDistance(key: string): PhoneticDistance {
    const row = firstRow.slice();
    let prefix = Infinity;
    for (let keyIndex = 0; keyIndex < key.length; keyIndex++) {
      const keyCode = key.charCodeAt(keyIndex);
      const insertionCost = insertionCosts[keyCode]!;
      const tableOffset = keyCode * CODE_COUNT;
      let diagonal = row[0]!;
      let cost = diagonal + insertionCost;
      let rowMinimum = cost;
      row[0] = cost;
      for (let column = 1; column <= length; column++) {
        const code = codes[column - 1]!;
        const replacement = diagonal + replacementCosts[tableOffset + code]!;
        diagonal = row[column]!;
        const insertion = diagonal + insertionCost;
        cost += insertionCosts[code]!;
        cost = replacement < cost ? replacement : cost;
        cost = insertion < cost ? insertion : cost;
        rowMinimum = cost < rowMinimum ? cost : rowMinimum;
        row[column] = cost;
      }
      if (rowMinimum > maxCost) {
        return { whole: Infinity, prefix };
      }
      prefix = cost < prefix ? cost : prefix;
    }
    return { whole: row[length]!, prefix };
  };
}
