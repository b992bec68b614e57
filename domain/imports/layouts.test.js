// The headers are those of each program. Every customer and address is fictional.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ORDER_FIELDS } from './fields.js';
import { readLines } from './orders.fixture.js';

const stockOf = ({ stock }) =>
  stock.map(({ sku, description, expectedQty }) => `${expectedQty} ${sku} ${description}`);

function assertOrders({ orders, asks }, wanted) {
  const shown = orders.map((order) => ({ ...order, stock: stockOf(order) }));
  const expected = wanted.map((order) => ({ state: 'ready', ...order }));
  const asWanted = (order, at) =>
    Object.fromEntries(Object.keys(expected[at] ?? {}).map((key) => [key, order[key]]));
  assert.deepEqual([asks, shown.map(asWanted)], [[], expected]);
}

function readExport(headers, ...lines) {
  const names = headers.split(/,\s*/);
  return readLines([names, ...lines.map((line) => names.map((name) => line[name] ?? ''))]);
}

test('headers in four languages, padded, dotted or as the API names them', () => {
  const usual =
    'reference customerName customerPhone address address date windowStart windowEnd instructions driver';
  for (const [headers, fields] of [
    ['Order #;Recipient;Mobile No.;Delivery Address;ZIP;Delivery Date;After;Before;Notes;Driver', usual],
    [
      'N° de commande;Nom du client;téléphone;voie;Code postal;Date de livraison;horaire début 1;horaire fin 1;Commentaire;tournée  ',
      usual,
    ],
    ['Auftragsnr.;Empfaenger;Telefonnummer;Straße;PLZ;Lieferdatum;von;bis;Bemerkung;Fahrer', usual],
    [
      'Nº de pedido;Cliente;Teléfono;Dirección de entrega;Población;Fecha;Desde;Hasta;Observaciones;Repartidor',
      usual,
    ],
    [
      'ref;address.name;address.telephone;address.streetAddress;shop.town;day;open;close;comments;assignedTo',
      usual,
    ],
    ['Customer ID;Kundennummer;Order Date;E-mail address;Billing date;Pickup address', '     '],
    ...ORDER_FIELDS.filter((field) => field !== 'secondWindow').map((field) => [
      `${field};sku`,
      `${field} sku`,
    ]),
  ])
    assert.equal(readLines([headers], { headerLine: 1 }).fields.join(' '), fields, headers);
});

test('names and addresses are joined as on an envelope', () => {
  for (const [headers, cells, order] of [
    [
      'last;first;city;postalcode;detail;street',
      'Muster;Ada;Caen;14000;Bât. B;3 rue Fictive',
      'Ada Muster: 3 rue Fictive, Bât. B, 14000 Caen',
    ],
    [
      'Name;Vorname;Firma;Strasse;Nr.;PLZ;Ort',
      'Muster;Ada;Probe AG;Probeweg;12a;9490;Vaduz',
      'Ada Muster, Probe AG: Probeweg 12a, 9490 Vaduz',
    ],
    [
      'Nombre;Apellidos;House number;Street;Postcode;Town',
      'Ada;Muster;4;Leeds Road;LS1 4AP;Leeds',
      'Ada Muster: 4 Leeds Road, Leeds LS1 4AP',
    ],
    [
      'Name;Address;City;Zip;State',
      'Ada;1 Probe St, Austin;Austin;78701;TX',
      'Ada: 1 Probe St, Austin, TX 78701',
    ],
  ]) {
    const [{ customerName, address }] = readLines([headers, cells]).orders;
    assert.equal(`${customerName}: ${address}`, order);
  }
});

test('what is missing comes from the reference, the customer, the address or the pin', () => {
  assertOrders(readLines(['Ref;Name;Address;GPS', '42;;1 Lane', ';Li;2 Lane', ';;3 Lane', ';;;48.86,2.33']), [
    { title: 'Order 42', customerName: 'Order 42', windowStart: '2030-01-30T23:00:00.000Z' },
    { title: 'Delivery to Li' },
    { title: '3 Lane', customerName: '3 Lane' },
    { address: '48.86000, 2.33000' },
  ]);
});

test('titles, blanks, totals, depots and repeated headers are no orders', () => {
  const header = 'Ref;Name;Address;Load';
  const read = readLines([
    ...[
      'Deliveries',
      'Date:;15/02/2030',
      '',
      header,
      ';Dépôt;1 Yard',
      '1;Total Fitness;2 Lane;4',
      ';;; ;',
      '---;====',
    ],
    ...[header, '2;Home Depot;3 Lane', 'Total;;;4', ';;Summe:;4', ';;;4'],
  ]);
  assertOrders(read, [{ customerName: 'Total Fitness' }, { customerName: 'Home Depot' }]);
  assert.deepEqual([read.headerLine, read.skipped], [4, 7]);
});

test('a file with no header is guessed at, and asked about', () => {
  const read = readLines(['A-1;Ada Muster;1 Probe Lane;0610549758;15/02/2030;9-12;48.8612;2.3345']);
  assert.equal(read.fields.join(' '), 'reference customerName address customerPhone date window lat lng');
  assert.deepEqual([read.asks, read.headerLine, read.orders.length], [['fields'], 0, 1]);
});

test('lines of one order become one task', () => {
  const header = 'Ref;Address;Date;SKU;Qty;Load';
  const lines = [
    '1;1 Lane;;A;1;5',
    ';;;B;2;6',
    '2;2 Lane;;A;3',
    '1;1 lane;;C;4',
    '3;3 Lane;15/02',
    '3;3 Lane;16/02',
  ];
  assertOrders(readLines([header, ...lines, '4;4 Lane', '4;5 Lane', '5;6 Lane;;A;1', '5;6 Lane;;A;1']), [
    { stock: ['1 A ', '2 B ', '4 C '], load: 11 },
    { stock: ['3 A '] },
    { day: '2030-02-15' },
    { day: '2030-02-16' },
    { state: 'check', address: '4 Lane' },
    { state: 'check', address: '5 Lane' },
    { state: 'check', stock: ['1 A ', '1 A '] },
  ]);
  assertOrders(readLines([header, '1,001;1 Lane;;A;1;5', '1001.0;1 Lane;;B;1;5', ';;;;2;10']), [
    { reference: '1001', load: 5, stock: ['1 A ', '1 B '] },
  ]);
});

test('the first of numbered windows is used, and a second is marked', () => {
  const read = readLines([
    'voie;horaire début 1;horaire fin 1;horaire début 2;horaire fin 2',
    '1 rue;8h;9h',
    '2 rue;8h;9h;14h;15h',
  ]);
  assertOrders(read, [{}, { state: 'check', windowEnd: '2030-01-31T08:00:00.000Z' }]);
});

test('Shopify’s order export', () => {
  const side = (name) =>
    'Name,Street,Address1,Address2,Company,City,Zip,Province,Country,Phone'.replace(/\w+/g, `${name} $&`);
  const item = (Name, sku, quantity) => ({
    Name,
    'Lineitem sku': sku,
    'Lineitem name': 'Tea',
    'Lineitem quantity': quantity,
    'Created at': '2029-12-01 10:00:00 +0100',
  });
  const billed = {
    'Billing Name': 'Bo Payer',
    'Billing Address1': '9 Bill Road',
    'Billing Phone': '0100000000',
    Id: '555',
  };
  const read = readExport(
    `Name,Email,Financial Status,Paid at,Fulfillment Status,Fulfilled at,Accepts Marketing,Currency,Subtotal,Shipping,
    Taxes,Total,Discount Code,Shipping Method,Created at,Lineitem quantity,Lineitem name,Lineitem price,Lineitem sku,
    Lineitem requires shipping,Lineitem fulfillment status,${side('Billing')},${side('Shipping')},Notes,Note Attributes,
    Cancelled at,Payment Reference,Vendor,Employee,Location,Device ID,Id,Tags,Source,Tax 1 Name,Phone,Receipt Number,
    Shipping Province Name,Payment ID,Next Payment Due At`,
    {
      ...item('#1001', 'T1', '2'),
      ...billed,
      'Shipping Name': 'Ada Muster',
      'Shipping Street': '3 rue Fictive, Apt 4',
      'Shipping Address1': '3 rue Fictive',
      'Shipping Address2': 'Apt 4',
      'Shipping City': 'Nice',
      'Shipping Zip': "'06000",
      'Shipping Country': 'FR',
      'Shipping Phone': '0610549758',
      Notes: 'Ring',
      Location: 'Main shop',
      'Note Attributes': 'Gift: no\nDelivery-Date: 2030/02/15\nDelivery-Time: 9:00 AM - 11:00 AM',
    },
    item('#1001', 'T2', '1'),
    { ...item('#1002', '', '1'), ...billed },
    { ...item('#1003', 'T1', '1'), ...billed, 'Cancelled at': '2029-12-02 10:00:00 +0100' },
    item('#1003', 'T2', '1'),
    { ...item('#1004', 'T1', '1'), ...billed, 'Fulfillment Status': 'fulfilled' },
  );
  assertOrders(read, [
    {
      title: 'Order #1001',
      customerName: 'Ada Muster',
      customerPhone: '0610549758',
      address: '3 rue Fictive, Apt 4, 06000 Nice, FR',
      instructions: 'Ring',
      windowEnd: '2030-02-15T10:00:00.000Z',
      stock: ['2 T1 Tea', '1 T2 Tea'],
    },
    { customerName: 'Bo Payer', address: '9 Bill Road', day: '2030-01-31', stock: ['1 Tea Tea'] },
    { reference: '#1004', state: 'check' },
  ]);
});

test('WooCommerce’s order exports', () => {
  const wanted = {
    reference: '77',
    customerName: 'Ada Muster',
    customerPhone: '0610549758',
    address: '3 rue Fictive, Nice',
    instructions: 'Ring',
    day: '2030-01-31',
    stock: ['2 T1 Tea', '1 M1 Mug'],
  };
  const side = (name) =>
    'First Name,Last Name,Address 1&2,City,State Code,Postcode,Country Code'.replace(
      /[^,]+/g,
      `$& (${name})`,
    );
  const line = {
    'Order Number': 77,
    'Order Status': 'Processing',
    'Order Date': '2029-12-01 10:00',
    'Customer Note': 'Ring',
    'First Name (Billing)': 'Bo',
    'Address 1&2 (Billing)': '9 Bill Road',
    'Phone (Billing)': '0610549758',
    'First Name (Shipping)': 'Ada',
    'Last Name (Shipping)': 'Muster',
    'Address 1&2 (Shipping)': '3 rue Fictive',
    'City (Shipping)': 'Nice',
    'Shipping Method Title': 'Flat rate',
  };
  const byItem = readExport(
    `Order Number,Order Status,Order Date,Customer Note,${side('Billing')},Company (Billing),Phone (Billing),${side('Shipping')},
    Payment Method Title,Shipping Method Title,Order Shipping Amount,SKU,Item #,Item Name,Quantity (- Refund),Item Cost`,
    { ...line, SKU: 'T1', 'Item #': 1, 'Item Name': 'Tea', 'Quantity (- Refund)': 2 },
    { ...line, SKU: 'M1', 'Item #': 2, 'Item Name': 'Mug', 'Quantity (- Refund)': 1 },
  );
  assertOrders(byItem, [wanted]);

  const order = {
    order_id: 9001,
    order_number: 77,
    order_date: '2029-12-01',
    status: 'wc-processing',
    shipping_total: 5,
    customer_id: 3,
    billing_first_name: 'Bo',
    billing_phone: '0610549758',
    billing_address_1: '9 Bill Road',
    shipping_first_name: 'Ada',
    shipping_last_name: 'Muster',
    shipping_phone: '',
    shipping_address_1: '3 rue Fictive',
    shipping_city: 'Nice',
    customer_note: 'Ring',
    shipping_items: 'items:Tea|total:5',
    order_notes: 'content:Paid',
  };
  const [tea, mug] = ['name:Tea|product_id:1|sku:T1|quantity:2', 'name:Mug|product_id:2|sku:M1|quantity:1'];
  const numbered = (at, ...cells) =>
    Object.fromEntries(
      ['Name', 'id', 'SKU', 'Quantity'].map((name, place) => [`Product Item ${at} ${name}`, cells[place]]),
    );
  for (const items of [
    { line_item_1: tea, line_item_2: mug },
    { line_items: `${tea};${mug}` },
    { line_items: '[{"name":"Tea","sku":"T1","quantity":2},{"name":"Mug","sku":"M1","quantity":1}]' },
    {
      line_item_1: tea,
      ...numbered(1, 'Tea', 1, 'T1', 2),
      ...numbered(2, 'Mug', 2, 'M1', 1),
      ...numbered(3),
    },
  ]) {
    const whole = { ...order, ...items };
    assertOrders(
      readExport(Object.keys(whole).join(), whole, { ...whole, order_number: 78, status: 'wc-cancelled' }),
      [wanted],
    );
  }
});

test('Onfleet’s and Detrack’s import layouts', () => {
  const wanted = {
    customerName: 'Bo Probe',
    driverId: 'ada',
    windowStart: '2030-02-15T08:00:00.000Z',
    windowEnd: '2030-02-15T13:00:00.000Z',
  };
  const onfleet = readLines([
    'Recipient_Name;Recipient_Phone;Notification;Recipient_Notes;Address_Line1;Address_Line2;City/Town;Postal_Code;State/Province;Country;Task_Details;Pickup;completeAfter;completeBefore;Organization;Driver;Team;Quantity;Merchant;ServiceTime',
    'Bo Probe;0610549758;TRUE;Dog;1 Probe St;Suite 2;Austin;78701;TX;USA;Two boxes;FALSE;02/15/2030 09:00;02/15/2030 2:00 PM;;+33610000001;North;2;;10',
  ]);
  assertOrders(onfleet, [
    {
      ...wanted,
      title: 'Bo Probe',
      address: '1 Probe St, Suite 2, Austin, TX 78701, USA',
      instructions: 'Dog\nTwo boxes',
      serviceMinutes: 10,
      stock: ['2 Items '],
    },
  ]);
  const detrack = readLines([
    'D.O. No.;Date;Deliver to;Address;Delivery time;Tracking No.;Order No.;Phone No.;Notify email;Instructions;Assign to;Zone;SKU;Item Description;Quantity',
    ...['T1;Tea;2', 'M1;Mug;1'].map(
      (item) =>
        `DO 7;2030-02-15;Bo Probe;1 Probe St;09:00 AM - 02:00 PM;TR1;5;0610549758;;Ring;VAN 1;East;${item}`,
    ),
  ]);
  assertOrders(detrack, [
    { ...wanted, reference: 'DO 7', instructions: 'Ring', stock: ['2 T1 Tea', '1 M1 Mug'] },
  ]);
  const withMoreFields = readLines([
    'D.O. No.;Date;Start Date;Job Time;Address Lat;Address Lng;Address;Deliver to;Last Name;Customer;Phone No.;Assign to',
    'DO 7;2030-02-15;2030-02-13;9-14;48.861;2.331;1 Probe St;Bo;Probe;Payer Ltd;0610549758;VAN 1',
  ]);
  assertOrders(withMoreFields, [{ ...wanted, customerName: 'Bo Probe', lat: 48.861, lng: 2.331 }]);
});
