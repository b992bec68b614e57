export const readSecret = async (name) => localStorage.getItem(name);
export const writeSecret = async (name, value) => localStorage.setItem(name, value);
export const deleteSecret = async (name) => localStorage.removeItem(name);
