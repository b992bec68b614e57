// A log on a full disk, or a pipe that nobody reads any more, must not end the server.
process.stderr.on('error', () => {});

/** Logs go to stderr. URLs, bodies and a database error's details may hold tokens or positions: none is kept. */
export const loggerOptions = ({ logLevel, logStream = process.stderr }) => ({
  level: logLevel,
  stream: logStream,
  redact: { paths: ['path', 'url', 'busboyOptions'], remove: true },
  serializers: {
    err: ({ name, message, code, stack }) => ({ type: name, message, code, stack }),
    req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
  },
});
