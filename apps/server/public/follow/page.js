/** @import { FollowView } from '@flight-logger/contract' */

import { PilotMap } from './pilotMap.js';

const POLL_INTERVAL_MS = 10_000;
const VIEW_URL = `${location.pathname.replace(/\/$/, '')}/view`;

/** @type {(id: string) => HTMLElement} */
function getElement(id) {
  const element = document.getElementById(id);
  if (!element) {
    throw new Error(`The page has no element with id ${id}`);
  }
  return element;
}

/** @type {(id: string, text: string) => void} */
function setText(id, text) {
  const element = getElement(id);
  // A screen reader announces every write to a status element.
  if (element.textContent !== text) {
    element.textContent = text;
  }
}

/** @returns {PilotMap | undefined} */
function createMap() {
  try {
    return new PilotMap(getElement('map'));
  } catch (error) {
    console.error(error);
    setText('map', "This browser can't draw the map.");
    return undefined;
  }
}

const map = createMap();

/** @type {(view: FollowView, notice: string) => void} */
function showView({ displayName, position, trail }, notice) {
  const name = displayName || 'Live position';
  document.title = `${name} · Flight Logger`;
  document.body.classList.toggle('stale', position?.isStale ?? false);
  setText('name', name);
  setText('notice', notice);
  setText('status', position?.statusText ?? '');
  getElement('position').hidden = !position;
  if (position) {
    setText('altitude', position.altitudeText);
    setText('speed', position.speedText);
    setText('age', position.ageText);
    setText('source', position.sourceText);
    setText('coordinates', `${position.lat.toFixed(5)}, ${position.lon.toFixed(5)}`);
  }
  map?.showView({ position, trail });
}

/** @returns {Promise<FollowView | undefined>} undefined if the link has expired or was revoked */
async function fetchView() {
  const response = await fetch(VIEW_URL, { signal: AbortSignal.timeout(POLL_INTERVAL_MS) });
  if (response.status === 404) {
    return undefined;
  }
  if (!response.ok) {
    throw new Error(`Expected status 200, got ${response.status}`);
  }
  return response.json();
}

async function pollView() {
  try {
    const view = await fetchView();
    if (!view) {
      const emptyView = { displayName: 'This link has ended', position: null, trail: [] };
      showView(emptyView, 'Ask the pilot for a new one.');
      return;
    }
    showView(view, view.position ? '' : 'Not sharing right now. This page updates by itself.');
  } catch (error) {
    console.error(error);
    document.body.classList.add('stale');
    setText('age', '–');
    setText('notice', 'No connection, so this may be out of date. Trying again…');
  }
  setTimeout(pollView, POLL_INTERVAL_MS);
}

getElement('centre').addEventListener('click', () => map?.centreOnPilot());
await pollView();
