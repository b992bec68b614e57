// Runs the files of screen tests named in SCREEN_TESTS on one load of the app.
import './harness';

// These change what all the firms on a server share: its map and its clock.
const NEED_OWN_SERVER = ['roads.test.js', 'tracking.test.js'];

process.env.SCREEN_TESTS.split(',').forEach((file, index, files) =>
  describe(file, () => {
    beforeAll(async () => {
      jest.clearAllMocks();
      if (index > 0 && [files[index - 1], file].some((each) => NEED_OWN_SERVER.includes(each)))
        await globalThis.host.renewServer();
    });
    require(`./${file}`);
  }),
);
