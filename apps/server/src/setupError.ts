/** Something the person at the terminal can put right. It is shown as a message, with no stack. */
export class SetupError extends Error {}
