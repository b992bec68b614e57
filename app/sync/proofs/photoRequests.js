import { KEPT_OFFLINE } from '../core/cache';

const KEY = ['photoRequests'];

/** The photos that the office wants of this driver. */
export const photoRequestsQuery = ({ api }) => ({
  queryKey: KEY,
  queryFn: ({ signal }) => api.getAll('/photo-requests', { signal }),
  ...KEPT_OFFLINE,
});

export const forgetPhotoRequest = ({ live }, requestId) =>
  live.patch(KEY, (requests) => requests.filter(({ id }) => id !== requestId));

export function followPhotoRequests({ socket, live }) {
  socket.on('photo_request.updated', ({ podId, request }) =>
    live.patch(KEY, (requests) => requests.filter((other) => other.podId !== podId).concat(request ?? [])),
  );
}
