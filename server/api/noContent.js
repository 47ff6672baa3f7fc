/** A route's handler that runs `act(request)` and answers 204. */
export const withNoContent = (act) => async (request, reply) => {
  await act(request);
  return reply.code(204).send();
};
