import { describeFile } from './pickFile.web';

/**
 * Tells of files dragged over the page and dropped, and of what is pasted outside a field, until the function that it
 * returns is called. A file is as `pickFile` gives it.
 */
export function watchDrops({ onHover, onFiles, onText }) {
  const watching = new AbortController();
  const on = (type, listener) => window.addEventListener(type, listener, { signal: watching.signal });

  for (const type of ['dragenter', 'dragover', 'dragleave', 'drop'])
    on(type, (event) => {
      if (!event.dataTransfer.types.includes('Files')) return;
      event.preventDefault();
      onHover(type === 'dragleave' ? Boolean(event.relatedTarget) : type !== 'drop');
      if (type === 'drop') onFiles([...event.dataTransfer.files].map(describeFile));
    });

  on('paste', ({ target, clipboardData }) => {
    if (target.closest('input, textarea')) return;
    // Excel adds a picture of the cells that were copied.
    const files = [...clipboardData.files].filter(({ type }) => !type.startsWith('image/'));
    if (files.length > 0) onFiles(files.map(describeFile));
    else onText(clipboardData.getData('text/plain'));
  });
  return () => watching.abort();
}
