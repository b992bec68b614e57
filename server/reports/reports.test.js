import assert from 'node:assert/strict';
import { test } from 'node:test';
import { read } from '@e965/xlsx';
import { parse } from 'csv-parse/sync';
import { dayBounds } from '../../domain/days.js';
import { DAY, HOUR, MINUTE, toIso } from '../clock.js';
import { onBothDatabases } from '../test/harness.js';
import { createFirm, journey, moveToDay } from './reports.fixture.js';

const ZONE = 'Asia/Kolkata';
const pick = (items, ...names) => items.map((item) => names.map((name) => item[name]));

test('a day’s bounds follow its zone, also where midnight is skipped', () => {
  const bounds = (...args) => Object.values(dayBounds(...args)).map(toIso);
  assert.deepEqual(bounds('Europe/Dublin', '2026-10-25'), [
    '2026-10-24T23:00:00.000Z',
    '2026-10-25T23:59:59.999Z',
  ]);
  assert.deepEqual(bounds('America/Santiago', '2024-09-08'), [
    '2024-09-08T04:00:00.000Z',
    '2024-09-09T02:59:59.999Z',
  ]);
  assert.deepEqual(bounds('Pacific/Kiritimati', '2030-01-01'), [
    '2029-12-31T10:00:00.000Z',
    '2030-01-01T09:59:59.999Z',
  ]);
});

onBothDatabases('reports', (server) => {
  test('hours and kilometres follow today’s fixes, late news and the zone, and outlive the fixes', async () => {
    const { clock } = server;
    const day = moveToDay(server, ZONE, 22 * HOUR);
    const { admin, drivers, taskFor, report, prove } = await createFirm(server, ZONE);
    const [driver] = drivers;
    const shifts = async (query) => pick(await report('shifts', query), 'shiftMinutes', 'distanceKm');
    const drive = (endsAt, ...kilometres) =>
      driver.post('/positions', { positions: journey(endsAt, kilometres) });
    const task = await taskFor(driver, 'in_progress');
    const began = clock.now();

    clock.advance(30 * MINUTE);
    await drive(clock.now(), 5, 4.5, 4);
    assert.deepEqual(await shifts({ from: day, to: day }), [[30, 1]]);
    clock.advance(10 * MINUTE);
    await drive(clock.now(), 3.5);
    await drive(began + 10 * MINUTE, 6.5, 6);
    assert.deepEqual(await shifts(), [[40, 3]]);

    clock.advance(200 * MINUTE);
    assert.deepEqual(
      await shifts(),
      [
        [120, 3],
        [120, 0],
      ],
      'A silent phone’s shift runs past midnight',
    );
    await drive(began + 150 * MINUTE, 3.5, 3);
    await drive(began + 200 * MINUTE, 2);
    assert.deepEqual((await shifts())[1], [120, 1.5]);
    await prove(driver, task, { capturedAt: toIso(began + 3 * HOUR) });
    assert.deepEqual((await shifts())[1], [60, 0.5], 'The shift had ended when the last fix was taken');

    await admin.patch('/org', { timeZone: 'UTC', positionRetentionDays: 1 });
    clock.advance(3 * DAY);
    await server.app.runHousekeeping();
    await admin.patch('/org', { positionRetentionDays: null });
    assert.deepEqual((await admin.get(`/users/${driver.id}/trail?from=${toIso(began)}`)).items, []);
    assert.deepEqual(await shifts({ from: day, to: day }), [[180, 3.5]]);
    await admin.patch('/org', { timeZone: ZONE });
    assert.deepEqual(pick(await report('drivers'), 'shiftMinutes', 'distanceKm'), [[180, 3.5]]);
    assert.equal((await shifts({ from: day, to: day }))[0][0], 120);
  });

  test('files keep text as text, and times, amounts and answers as what they are', async () => {
    const day = moveToDay(server, ZONE, 9 * HOUR);
    const { admin, drivers, taskFor, report, prove, act } = await createFirm(server, ZONE);
    const [driver] = drivers;
    const form = await admin.post('/forms', {
      name: 'Cold',
      fields: [
        { kind: 'number', label: 'Temperature', unit: '°C' },
        { kind: 'text', label: '=Remark' },
        { kind: 'tick', label: 'Sealed' },
      ],
    });
    const texts = {
      reference: '00123',
      title: '=SUM(A1) <b> & _x0041_ \u0007',
      customerName: 'Café "Zoë"; 北京 🍞',
      customerPhone: '+353 1 555 0100',
      address: '@Mill Lane,\nDublin',
    };
    const first = await taskFor(driver, 'in_progress', {
      ...texts,
      formId: form.id,
      stock: [{ sku: '3-12', description: 'Half \ud83c', expectedQty: 4 }],
      costs: [{ label: 'Péage', amountMinor: 1250, currency: 'EUR' }],
    });
    await act(driver, first, 'costs', { label: 'peage', amountMinor: -2000, currency: 'EUR' });
    const costs = [{ label: 'Péage', amountMinor: 1250, currency: 'KWD' }];
    const second = await taskFor(driver, 'in_progress', { costs });
    server.clock.advance(HOUR);
    const at = (minutes) => toIso(dayBounds(ZONE, day).from + 9 * HOUR + minutes * MINUTE);
    await prove(driver, first, {
      capturedAt: at(5),
      delivered: [{ stockLineId: first.stock[0].id, deliveredQty: 3 }],
      answers: [-18.5, '-1+1', true].map((value, index) => ({ fieldId: form.fields[index].id, value })),
    });
    await prove(driver, second, { capturedAt: at(6) });
    await admin.patch(`/forms/${form.id}`, { fields: form.fields.slice(0, 2) });

    assert.deepEqual(pick(await report('costs'), 'label', 'currency', 'amountMinor'), [
      ['Péage', 'EUR', -750],
      ['Péage', 'KWD', 1250],
    ]);
    assert.deepEqual(pick(await report('tasks', { sku: '3-12' }), 'taskId'), [[first.id]]);

    const { url } = await admin.post(`/tasks/${first.id}/link`);
    await admin.delete(`/tasks/${second.id}/link`);
    assert.deepEqual(pick(await report('tasks', { links: true }), 'link'), [[url], [null]]);
    assert.ok((await report('tasks')).every((line) => !('link' in line)));

    const file = (kind, format) =>
      admin.request('GET', `/reports/${kind}?from=${day}&to=${day}&format=${format}`);
    const csvOf = async (kind) => parse((await file(kind, 'csv')).body, { bom: true, columns: true });
    const [line, other] = await csvOf('tasks');
    const shown = {
      ...{ Finished: `${day} 09:05:00`, Customer: texts.customerName, Driver: 'Zoë', 'On time': 'Yes' },
      ...{ Cost: '-7.50', 'Temperature (°C)': '-18.5', 'Other answers': 'Sealed: Yes', Delivered: '3' },
    };
    const risky = {
      Reference: '00123',
      Task: texts.title,
      Phone: texts.customerPhone,
      Address: texts.address,
    };
    assert.deepEqual(line, { ...line, ...shown, "'=Remark": "'-1+1" });
    for (const [heading, text] of Object.entries(risky)) assert.equal(line[heading], `'${text}`);
    assert.deepEqual([other.Cost, other.Currency], ['1.250', 'KWD']);
    assert.deepEqual(pick(await csvOf('stock'), 'SKU', 'Expected', 'Difference'), [["'3-12", '4', '-1']]);

    const { body, headers } = await file('tasks', 'xlsx');
    assert.equal(headers.get('content-disposition'), `attachment; filename="Tasks ${day}.xlsx"`);
    const [headings, cells] = read(body, { dense: true }).Sheets.Tasks['!data'];
    const cell = (heading) => cells[headings.findIndex(({ v }) => v === heading)];
    for (const [heading, text] of Object.entries({ ...shown, ...risky, '=Remark': '-1+1' }))
      assert.deepEqual([cell(heading).w, cell(heading).f], [text, undefined]);
    assert.equal(
      ['Finished', 'Cost', 'Temperature (°C)', 'Reference'].map((heading) => cell(heading).t).join(''),
      'nnns',
    );

    for (const kind of ['drivers', 'shifts', 'days', 'costs']) {
      const [sheet] = Object.values(read((await file(kind, 'xlsx')).body, { dense: true }).Sheets);
      const [inCsv] = await csvOf(kind);
      assert.deepEqual(
        Array.from(sheet['!data'][1], (each) => each?.w ?? ''),
        Object.values(inCsv),
      );
    }

    await admin.refused('not_found', 'GET', '/reports/constructor');
    for (const query of ['from=2030-02-30', 'from=2030-01-02&to=2030-01-01', 'format=pdf'])
      assert.match((await admin.refused('validation', 'GET', `/reports/drivers?${query}`)).message, /\.$/);
    const stranger = (await server.createOrg()).admin;
    for (const kind of ['tasks', 'drivers', 'shifts', 'days', 'costs', 'stock'])
      assert.deepEqual((await stranger.get(`/reports/${kind}?driverId=${driver.id}`)).items, []);
  });
});
