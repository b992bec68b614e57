import { loadConfig } from '../../config.js';
import { OperatorError } from '../../operatorError.js';
import { openTownIndex } from '../addresses/townIndex.js';

const count = (number = 0) => number.toLocaleString('en');

async function importFile(file) {
  const { importMap } = await import('./import/importMap.js');
  let shown;
  function onProgress({ step, fraction }) {
    const stage = `${step} ${Math.floor(fraction * 10)}`;
    if (stage !== shown) console.error(`${step}… ${Math.round(fraction * 100)}%`);
    shown = stage;
  }
  const config = loadConfig();
  const map = await importMap(config, file, { onProgress }).catch((error) => {
    if (!(error instanceof OperatorError)) throw error;
    throw new OperatorError(`Nothing was imported from ${file}. ${error.message}`);
  });
  // So that the first search, or the first file of orders, need not wait for it.
  await openTownIndex(config.dataDir);
  console.log(`Imported ${count(map.streets)} named streets and ${count(map.addresses)} addresses.`);
  console.log(map.roads ? 'Road times are on.' : `Road times are off. ${map.roadsProblem ?? ''}`);
}

export default function addCommand(program) {
  program
    .command('import-map')
    .description('make an OpenStreetMap extract the street map, addresses and roads, in place of the last')
    .argument('<file>', 'a region’s .osm.pbf of up to 2 GB, such as from download.geofabrik.de')
    .action(importFile);
}
