const MAX_CACHE_SIZE = 5000;

/** Caches the results of a pure function of one string. A full cache starts again. */
export function memoize<Result>(compute: (text: string) => Result) {
  const results = new Map<string, Result>();
  return (text: string): Result => {
    let result = results.get(text);
    if (result === undefined) {
      if (results.size >= MAX_CACHE_SIZE) {
        results.clear();
      }
      result = compute(text);
      results.set(text, result);
    }
    return result;
  };
}
