export const bearerOf = ({ headers }) => /^Bearer +(\S+)$/i.exec(headers.authorization)?.[1];
