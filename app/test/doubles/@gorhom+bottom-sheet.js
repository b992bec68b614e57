// The package's own mock, which has no layout to wait for.
module.exports = { __esModule: true, ...require('@gorhom/bottom-sheet/mock') };
