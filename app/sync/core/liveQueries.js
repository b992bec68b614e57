/**
 * Keeps a react-query client's data current. A reply that is on its way may predate the news, so every piece of
 * news comes through here: as a `patch` where it holds the change, and else as a `refetch`.
 * A key stands for every query that begins with it.
 */
export function createLiveQueries(client, socket) {
  const requests = new Set();
  const queriesAt = (queryKey) => client.getQueryCache().findAll({ queryKey });

  // react-query calls its `persister` around each fetch, of paged queries too.
  client.setQueryDefaults([], {
    async persister(load, context, query) {
      const request = { query, missed: [] };
      requests.add(request);
      try {
        const reply = await load(context);
        return request.missed.reduce((data, change) => change(data, query.queryKey), reply);
      } finally {
        requests.delete(request);
      }
    },
  });

  // Nothing is replayed after a gap, and a request from before it may never be answered.
  socket.on('open', async () => {
    const changeable = { predicate: (query) => query.options.staleTime !== 'static' };
    await client.cancelQueries(changeable);
    await client.invalidateQueries(changeable);
  });

  // Requests can fail while the socket lives on, and then no reconnection would come to mend them.
  socket.on('pong', () =>
    client.refetchQueries(
      { type: 'active', predicate: ({ state }) => Boolean(state.error?.transient) },
      { cancelRefetch: false },
    ),
  );

  return {
    /** Applies `change(data, queryKey)` now and to any reply on its way, which may hold the change already. */
    patch(queryKey, change) {
      for (const query of queriesAt(queryKey)) {
        for (const request of requests) if (request.query === query) request.missed.push(change);
        const { data, isInvalidated, status, error } = query.state;
        const changed = data === undefined ? data : change(data, query.queryKey);
        if (changed === data) continue;
        client.setQueryData(query.queryKey, changed);
        // One patched row does not make up for the events that the query missed.
        if (isInvalidated || error) query.setState({ isInvalidated, status, error });
      }
    },

    /** Waits for a request under way and then asks again, so a burst of news costs two requests. */
    refetch: (queryKey) =>
      Promise.all(
        queriesAt(queryKey).map(async (query) => {
          if (query.promise) await query.promise.catch(() => {});
          await client.invalidateQueries({ predicate: (other) => other === query }, { cancelRefetch: false });
        }),
      ),
  };
}

/** The list with `item` in place of the one with its id, or else at the end. */
export const withItem = (items, item) =>
  items.some(({ id }) => id === item.id)
    ? items.map((known) => (known.id === item.id ? item : known))
    : [...items, item];
