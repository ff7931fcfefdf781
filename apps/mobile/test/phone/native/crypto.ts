import { randomUUID as lowerCaseUuid } from 'node:crypto';

/** The app must not depend on which case a platform uses. */
export const randomUUID = () => lowerCaseUuid().toUpperCase();
