import { jest } from '@jest/globals';

/** Android's native module for each of its date and time dialogs. */
export default { open: jest.fn<(options: object) => Promise<object>>() };
