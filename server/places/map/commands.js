import { Refusal } from '../../../domain/errors.js';
import { locked } from '../../db/queries.js';
import { addJob } from '../../jobs/commands.js';
import { isOpen, newestJob } from '../../jobs/queries.js';
import { OperatorError } from '../../operatorError.js';
import { importMap } from './import/importMap.js';
import { MAP_IMPORT } from './queries.js';
import { removeUpload, uploadPath } from './uploads.js';

/** The job takes the upload's id, so asking twice imports once. */
export async function queueImport(trx, { orgId }, { id, name }) {
  await locked(trx, trx.selectFrom('orgs').select('id').where('id', '=', orgId)).execute();
  const last = await newestJob(trx, { orgId, kind: MAP_IMPORT });
  if (isOpen(last) && last.id !== id) {
    throw new Refusal('duplicate', 'Another map is being imported. Wait until it is done.');
  }
  await addJob(trx, { id, kind: MAP_IMPORT, orgId, input: { name } });
}

export async function runImport({ config, maps }, { id, input: { name } }, { signal, report }) {
  try {
    await importMap(config, uploadPath(config.dataDir, id), { name, signal, onProgress: report });
  } catch (error) {
    if (!(error instanceof OperatorError) || signal.aborted) throw error;
    await removeUpload(config.dataDir, id);
    throw new Refusal('validation', error.message);
  }
  await maps.refresh();
  await removeUpload(config.dataDir, id);
}
