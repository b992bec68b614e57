import { MINUTE } from '../clock.js';
import { feedBoards } from './boards.js';
import { eraseOffShift } from './offShift.js';
import { createRecorder } from './recorder.js';
import { forgetOldPositions } from './retention.js';
import { addTrackingRoutes } from './routes.js';
import { takeSocketFixes } from './socketIntake.js';

export default async function tracking(app) {
  const record = createRecorder(app.bus);
  feedBoards(app);
  takeSocketFixes(app, record);
  addTrackingRoutes(app, record);
  app.every(10 * MINUTE, () => forgetOldPositions(app));
  app.every(10 * MINUTE, () => eraseOffShift(app));
}
