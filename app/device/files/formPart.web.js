export const withFormPart = (bytes, name, send) => send(new File([bytes], name));
