// For `--import`: the process's clock runs CLOCK_AHEAD_MS fast.
const trueNow = Date.now;
const aheadMs = Number(process.env.CLOCK_AHEAD_MS);
Date.now = () => trueNow() + aheadMs;
