const needed = (kind, label, settings) => ({ kind, label, required: true, ...settings });
const optional = (kind, label, settings) => ({ kind, label, required: false, ...settings });

/** The forms that a firm begins with, to adapt or retire. */
export const STARTER_FORMS = [
  {
    name: 'Left in a safe place',
    fields: [
      needed('photo', 'Parcel where it was left'),
      needed('photo', 'Front door'),
      needed('choice', 'Where is it?', {
        options: ['Porch', 'Parcel box', 'Shed or garage', 'With a neighbour', 'Reception', 'Somewhere else'],
      }),
      optional('text', 'How to find it'),
      optional('tick', 'Card left'),
    ],
  },
  {
    name: 'Chilled goods',
    fields: [
      needed('photo', 'Goods at handover'),
      optional('photo', 'Thermometer'),
      needed('number', 'Temperature', { unit: '°C', min: 0, max: 5 }),
      needed('tick', 'Packaging intact'),
      optional('barcode', 'Batch code'),
    ],
  },
  {
    name: 'Van check',
    fields: [
      needed('photo', 'Front of the van'),
      needed('photo', 'Back of the van'),
      optional('photo', 'Any damage'),
      needed('number', 'Odometer', { unit: 'km', min: 0, max: null }),
      needed('choice', 'Fuel or charge', {
        options: ['Full', 'Three quarters', 'Half', 'A quarter or less'],
      }),
      needed('tick', 'Tyres in good order'),
      needed('tick', 'Lights working'),
      optional('text', 'Faults to report'),
    ],
  },
];
