const { Response } = globalThis.host;

const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));
const lost = () => Promise.reject(new Error('Network Error'));

const FAULTS = {
  dropRequest: lost,
  dropReply: (send) => send().then(lost),
  repeat: (send) => send().then(send),
  delayRequest: (send, chance) => pause(chance.between(1, 30)).then(send),
  delayReply: (send, chance) => send().then((reply) => pause(chance.between(1, 30)).then(() => reply)),
  loginPage: async () => new Response('<h1>Free Wi-Fi</h1>', { headers: { 'content-type': 'text/html' } }),
  loginPageInJson: async () => Response.json({ ok: true }),
};

/** For `radio.intercept`: spoils about one request in three, and all of those from a phone with no signal. */
export function badNetwork(chance, hasSignal) {
  return (request, send) => {
    if (!hasSignal(request.headers.Authorization)) return lost();
    return chance.oneIn(3) ? chance.pick(Object.values(FAULTS))(send, chance) : send();
  };
}
