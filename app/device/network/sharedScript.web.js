// Expo gathers what several lazy scripts share into one, which the page would load at its start. The build leaves
// only its address there, and Metro's loader fetches it before the first script that may need it.
import 'expo';

const shared = document.querySelector('meta[name=shared-script]')?.content;
const load = globalThis.__loadBundleAsync;

// Metro's development server makes none.
if (shared) globalThis.__loadBundleAsync = (path) => load(shared).then(() => load(path));
