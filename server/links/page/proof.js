import { fileAt } from './api.js';
import { byId, create, loadPicture, say, showIf } from './elements.js';

function photoButton(path, name) {
  function onclick() {
    byId('enlarged').alt = name;
    loadPicture(byId('enlarged'), path);
    byId('viewer').showModal();
  }
  return create('button', { className: 'card', title: name, onclick }, create('img', { alt: name }));
}

async function download(path, name) {
  const button = byId('receipt');
  button.disabled = true;
  say('trouble', null);
  try {
    create('a', { href: await fileAt(path), download: name }).click();
  } catch {
    say('trouble', 'The receipt did not load. Try again in a moment.');
  }
  button.disabled = false;
}

export function showProof({ proof, orgName }) {
  showIf('proof', proof);
  const photos = byId('photos');
  if (!proof) {
    photos.replaceChildren();
    return byId('viewer').open && byId('viewer').close();
  }
  proof.photos.forEach((path, index) => {
    if (!photos.children[index]) photos.append(photoButton(path, `Photo ${index + 1}`));
    loadPicture(photos.children[index].firstChild, index === 0 ? path : `${path}?size=thumb`);
  });
  byId('receipt').onclick = () => download(proof.receipt, `Receipt from ${orgName}.pdf`);
}
