// Loaded with `--import`, this makes a process find no Valhalla, as after an install without it.
import Module from 'node:module';

const resolve = Module._resolveFilename;
Module._resolveFilename = (request, ...rest) =>
  resolve(request.replace('@valhallajs', '@not-installed'), ...rest);
