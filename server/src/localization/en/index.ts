import { accounts } from './accounts';

/** Text that only the server produces: mail, exports and placeholders in replies. */
export const englishTexts = { accounts };
