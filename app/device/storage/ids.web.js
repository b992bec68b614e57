import { v4 } from 'uuid';

// expo-crypto calls `crypto.randomUUID`, which a page served over plain HTTP does not have.
export const newId = () => v4();
