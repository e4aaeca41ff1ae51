/** A fault in the content of a price file. The message names the cause for the operator. */
export class PriceFileError extends Error {}
