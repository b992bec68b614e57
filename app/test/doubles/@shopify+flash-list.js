// The real list, told that it has a phone's room: Jest has no layout, so it would draw no rows.
// The package's own jestSetup is of no use in 2.0.2, where it swaps FlashList for an export that is gone.
jest.doMock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measured = (width, height) => () => ({ x: 0, y: 0, width, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measured(400, 900),
    measureFirstChildLayout: measured(400, 900),
    measureItemLayout: measured(100, 100),
  };
});

module.exports = jest.requireActual('@shopify/flash-list');
