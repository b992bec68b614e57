/**
 * Gives `route('POST /tasks/:id/start', command, {summary, body, status})`, which adds a route that runs
 * `command(trx, user, input)` as one write and replies with its result, whose schema is `result`.
 * `user` also has their `signInId`. `input` is the parsed body with the path's parameters, where `:id` is called `idName`.
 * `around(user, write)` may call `write(more)` when it is ready, with more input.
 */
export const commandRoutes =
  (app, { idName = 'id', result, around = (_user, write) => write(), ...options } = {}) =>
  (route, command, { status = 200, ...schema }) => {
    const [method, url] = route.split(' ');
    app.route({
      ...options,
      method,
      url,
      schema: { ...(result && { response: { [status]: result } }), ...schema },
      handler({ user, signInId, params: { id, ...params }, body }, reply) {
        const input = { ...(schema.body && body), ...params, ...(id && { [idName]: id }) };
        return around(user, (more) =>
          reply.code(status).write((trx) => command(trx, { ...user, signInId }, { ...input, ...more })),
        );
      },
    });
  };
