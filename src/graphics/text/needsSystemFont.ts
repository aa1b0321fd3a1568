/** Whether text has a script that Barlow lacks. */
export function needsSystemFont(text: string): boolean {
  return /[\u0370-\u0e7f\u1100-\u11ff\u2e80-\ud7af]/.test(text);
}
