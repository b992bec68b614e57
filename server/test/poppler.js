import { execFileSync, spawnSync } from 'node:child_process';

/** Options for a test that reads a PDF with poppler's commands. */
export const NEEDS_POPPLER = {
  skip: Boolean(spawnSync('pdftotext', ['-v']).error) && 'poppler-utils is not installed',
};

export const textOf = (pdf) => String(execFileSync('pdftotext', ['-', '-'], { input: pdf }));
