/** Thrown by a cell parser. The caller adds the file, row, column and value. */
export class CellError extends Error {}
