const MAX_LISTED_PROBLEM_COUNT = 50;

export interface InputProblem {
  /** Relative to the input directory. */
  filePath: string;
  /** 1-based, as a spreadsheet shows it. */
  rowNumber?: number;
  column?: string;
  message: string;
}

function formatProblem({ filePath, rowNumber, column, message }: InputProblem): string {
  const location = [filePath, rowNumber && `row ${rowNumber}`, column && `column ${column}`];
  return `${location.filter(Boolean).join(', ')}: ${message}`;
}

/** Lists the first problems, one a line, ordered by file and row. */
export class InvalidInputError extends Error {
  constructor(problems: readonly InputProblem[]) {
    const lines = [...problems]
      .sort(
        (first, second) =>
          first.filePath.localeCompare(second.filePath) ||
          (first.rowNumber ?? 0) - (second.rowNumber ?? 0),
      )
      .slice(0, MAX_LISTED_PROBLEM_COUNT)
      .map(formatProblem);
    if (problems.length > lines.length) {
      lines.push(`and ${problems.length - lines.length} more`);
    }
    super([`Found ${problems.length} problem(s) in the input files:`, ...lines].join('\n'));
    this.name = 'InvalidInputError';
  }
}
