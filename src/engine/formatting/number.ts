export interface NumberSymbols {
  decimal: string;
  group: string;
  minusSign: string;
  /** The smallest number that gets group separators. */
  minGroupedValue: number;
}

/** Formats with Latin digits and exactly fractionDigitCount digits after the decimal separator. */
export function formatNumber(
  value: number,
  fractionDigitCount: number,
  symbols: NumberSymbols,
): string {
  const roundedText = Math.abs(value).toFixed(fractionDigitCount);
  const magnitude = Number(roundedText);
  const [integerDigits = '', fractionDigits] = roundedText.split('.');
  const sign = value < 0 && magnitude > 0 ? symbols.minusSign : '';
  const integerText =
    magnitude < symbols.minGroupedValue
      ? integerDigits
      : integerDigits.replace(/\B(?=(\d{3})+$)/g, symbols.group);
  return (
    sign + integerText + (fractionDigits === undefined ? '' : symbols.decimal + fractionDigits)
  );
}
