/** Measures the options in order and returns the first result within limits, or else the last. */
export function findFirstFit<Option, Result>(
  options: readonly Option[],
  measureOption: (option: Option) => Result,
  isWithinLimits: (result: Result) => boolean,
): Result {
  for (const [index, option] of options.entries()) {
    const result = measureOption(option);
    if (isWithinLimits(result) || index === options.length - 1) {
      return result;
    }
  }
  throw new RangeError('options must not be empty');
}
