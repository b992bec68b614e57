import { createContext, useContext } from 'react';

export const OfficeParts = createContext(undefined);

/** The dispatcher's components in screens that both roles have, or nothing for a driver, whose script lacks them. */
export const useOfficeParts = () => useContext(OfficeParts);
