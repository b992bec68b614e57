export const MAX_ROWS = 20_000;
export const TOO_MANY_ROWS =
  'The file has more than 20,000 rows. Split it, or leave out the sheets that hold no orders.';
export const MAX_COLUMNS = 1000;
export const MAX_FILE_BYTES = 20 * 1024 * 1024;
export const FILE_TOO_LARGE = 'The file is larger than 20 MB. Split it, or save only the orders as CSV.';
export const FILE_EXTENSIONS = ['.csv', '.tsv', '.txt', '.xlsx', '.xls', '.ods'];

/** The column that a download of the rows left behind adds. */
export const PROBLEM_HEADER = 'Import problem';

export const ROW_STATE_LABELS = { ready: 'Ready', check: 'To check', error: 'Wrong', skipped: 'Skipped' };
export const ROW_STATES = Object.keys(ROW_STATE_LABELS);
export const OUTCOMES = ['created', 'updated', 'unchanged', 'leftAlone'];

const OF_THE_ORDER = {
  reference: 'Reference',
  title: 'Title',
  customerName: 'Customer',
  customerPhone: 'Phone',
  address: 'Address',
  lat: 'Latitude',
  lng: 'Longitude',
  coordinates: 'Coordinates',
  date: 'Date',
  windowStart: 'Window start',
  windowEnd: 'Window end',
  window: 'Window',
  secondWindow: 'Second window',
  instructions: 'Instructions',
  priority: 'Priority',
  serviceMinutes: 'Time at the door',
  load: 'Load',
  requiresSignature: 'Signature required',
  driver: 'Driver',
};
const OF_A_STOCK_LINE = {
  sku: 'SKU',
  description: 'Item',
  quantity: 'Quantity',
  barcode: 'Barcode',
  items: 'List of items',
};
const ONLY_IN_FILES = {
  billingName: 'Customer, if none other',
  billingPhone: 'Phone, if none other',
  billingAddress: 'Address, if none other',
  attributes: 'Shop’s order attributes',
  status: 'Status or kind of row',
  leaveOut: 'Skip the row if filled',
};

/** What a column can hold. */
export const FIELD_LABELS = { ...OF_THE_ORDER, ...OF_A_STOCK_LINE, ...ONLY_IN_FILES };
export const FIELDS = Object.keys(FIELD_LABELS);
export const ORDER_FIELDS = Object.keys(OF_THE_ORDER);
export const STOCK_FIELDS = Object.keys(OF_A_STOCK_LINE);
export const MENDABLE = [...ORDER_FIELDS, ...STOCK_FIELDS];

export const PIN_FIELDS = ['lat', 'lng', 'coordinates'];
export const PLACE_FIELDS = ['address', ...PIN_FIELDS];
export const TIME_FIELDS = ['date', 'windowStart', 'windowEnd', 'window'];

export const givesPlace = (field) => PLACE_FIELDS.includes(field) || field === 'billingAddress';
export const isAboutPlace = ({ field }) => PLACE_FIELDS.includes(field);
