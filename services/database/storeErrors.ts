/** The member's role may not write the record, or the record is an official series. */
export class WriteForbiddenError extends Error {}

/** The record exceeds the size limit of a push, so it could never be synced. */
export class RecordTooLargeError extends Error {}
