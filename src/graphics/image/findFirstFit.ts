/** Measures the options in order and returns the first result that fits, or else the last one. */
export function findFirstFit<Option, Result>(
  options: readonly Option[],
  measure: (option: Option) => Result,
  fits: (result: Result) => boolean,
): Result {
  for (const [index, option] of options.entries()) {
    const result = measure(option);
    if (fits(result) || index === options.length - 1) {
      return result;
    }
  }
  throw new RangeError('options must not be empty');
}
