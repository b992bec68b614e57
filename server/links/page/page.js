import { LinkEnded, readDelivery } from './api.js';
import { byId, create, loadPicture, say, showIf } from './elements.js';
import { showProof } from './proof.js';
import { ENDED, outOfDate, standingOf, UNREACHABLE, whereabouts } from './wording.js';

const UNDER_WAY_EVERY_MS = 15_000;
const OTHERWISE_EVERY_MS = 60_000;

let latest = null;
let timer = null;
let isAsking = false;

function factOf({ name, value, note, isLarge }) {
  const lines = [create('dt', {}, name), create('dd', { className: isLarge ? 'large' : '' }, value)];
  return create('div', {}, ...lines, note ? create('dd', {}, note) : '');
}

function showStanding({ tone, icon, heading, detail, warning, facts = [] }) {
  byId('standing').dataset.tone = tone;
  byId('icon').setAttribute('href', `#${icon}`);
  say('heading', heading);
  say('detail', detail);
  say('warning', warning);
  showIf('facts', facts.length > 0);
  byId('facts').replaceChildren(...facts.map(factOf));
}

function showFirm({ orgName, hasLogo, contactLine }) {
  document.title = orgName ? `Your delivery from ${orgName}` : 'Your delivery';
  say('firm', orgName);
  loadPicture(byId('logo'), hasLogo ? '/link/logo' : '');
  showIf('contact', contactLine);
  say('contactLine', contactLine);
}

function showMap(delivery) {
  const { map } = delivery;
  showIf('map', map);
  loadPicture(byId('streets'), map?.hasStreets ? `/link/streets?zoom=${map.zoom}` : '');
  if (!map) return;
  showIf('credit', map.hasStreets);
  showIf('door', map.distanceKm !== null);
  Object.assign(byId('van').style, { left: `${map.van.x * 100}%`, top: `${map.van.y * 100}%` });
  say('whereabouts', whereabouts(delivery));
}

function show(standing, delivery = {}) {
  showStanding(standing);
  showFirm(delivery);
  showMap(delivery);
  showProof(delivery);
}

async function refresh() {
  if (isAsking || (document.hidden && latest)) return;
  clearTimeout(timer);
  isAsking = true;
  try {
    latest = await readDelivery(UNDER_WAY_EVERY_MS);
    show(standingOf(latest), latest);
  } catch (error) {
    if (error instanceof LinkEnded) {
      latest = null;
      return show(ENDED);
    }
    showStanding(latest ? { ...standingOf(latest), warning: outOfDate(latest) } : UNREACHABLE);
  } finally {
    isAsking = false;
  }
  const isQuiet = latest && latest.status !== 'in_progress' && !latest.eta;
  timer = setTimeout(refresh, isQuiet ? OTHERWISE_EVERY_MS : UNDER_WAY_EVERY_MS);
}

document.addEventListener('visibilitychange', refresh);
addEventListener('online', refresh);
// A second link, opened in the same tab, changes only the fragment.
addEventListener('hashchange', () => location.reload());
refresh();
