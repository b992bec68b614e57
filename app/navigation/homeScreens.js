import { createContext, useContext } from 'react';

export const HomeScreens = createContext(null);

/** The account's `tabs`, and its `sections`: the drawer's screens, which are also the menu's items. */
export const useHomeScreens = () => useContext(HomeScreens);
