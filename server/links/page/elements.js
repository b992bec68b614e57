import { fileAt } from './api.js';

export const byId = (id) => document.getElementById(id);

export function create(tag, properties, ...children) {
  const element = Object.assign(document.createElement(tag), properties);
  element.append(...children);
  return element;
}

export const showIf = (id, isShown) => byId(id).toggleAttribute('hidden', !isShown);

/** With no text the element is hidden. The same text is left alone, or a screen reader would say it again. */
export function say(id, text) {
  showIf(id, text);
  if (byId(id).textContent !== text) byId(id).textContent = text || '';
}

/** Loads a picture once. One that fails is tried again at the next call. */
export async function loadPicture(image, path) {
  if (image.dataset.path === path) return;
  image.dataset.path = path;
  image.hidden = true;
  const address = path && (await fileAt(path).catch(() => null));
  if (image.dataset.path !== path) return;
  URL.revokeObjectURL(image.src);
  if (address) Object.assign(image, { src: address, hidden: false });
  else delete image.dataset.path;
}
