// Answers one question at a time about the roads of the map whose folder it is given.
import { Actor } from '@valhallajs/valhallajs';
import { findRoute } from './findRoute.js';
import { findRoadsides, findTimes } from './findTimes.js';
import { matchDrive } from './matchDrive.js';
import { routingConfig } from './valhalla.js';

const actor = new Actor(routingConfig(process.argv[2]));
// The first would refuse a whole table because one of its places is on an island.
let lenient;
const lenientActor = () =>
  (lenient ??= new Actor(routingConfig(process.argv[2], { refusesUnconnected: false })));
const QUESTIONS = {
  findRoute,
  findRoadsides,
  findTimes: (_actor, input) => findTimes(lenientActor(), input),
  matchDrive,
  status: () => actor.status({}),
};

// No road near a place, or none between two.
const isNoAnswer = (error) => error.httpCode === 400;

process.on('disconnect', () => process.exit());
process.on('message', ({ question, input }) =>
  QUESTIONS[question](actor, input).then(
    (answer) => process.send({ answer }),
    (error) => process.send(isNoAnswer(error) ? { answer: null } : { failure: error.message }),
  ),
);
