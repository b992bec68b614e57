// For `--import`: the process's clock runs CLOCK_AHEAD_MS fast, until SIGUSR2 corrects it.
const trueNow = Date.now;
let aheadMs = Number(process.env.CLOCK_AHEAD_MS);
Date.now = () => trueNow() + aheadMs;
process.on('SIGUSR2', () => {
  aheadMs = 0;
  console.log('Corrected');
});
