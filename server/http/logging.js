/** Logs go to stderr. URLs, bodies and a database error's details may hold tokens or positions: none is kept. */
export const loggerOptions = ({ logLevel, logStream = process.stderr }) => ({
  level: logLevel,
  stream: logStream,
  redact: { paths: ['path', 'url'], remove: true },
  serializers: {
    err: ({ name, message, code, stack }) => ({ type: name, message, code, stack }),
    req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
  },
});
