import { createContext, useContext } from 'react';

export const ApiContext = createContext(null);

/** The client of the server that the user signed in to. */
export const useApi = () => useContext(ApiContext);
