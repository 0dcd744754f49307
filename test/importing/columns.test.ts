import { createLocale } from '@/core/i18n/locale';

import { read, valuesOf } from './support';

describe('the size of a stem', () => {
  test.each([
    ['DBH (cm)', '30', 30],
    ['dbh_mm', '305', 30.5],
    ['DBH in cm', '30', 30],
    ['dbh.in', '10', 25.4],
    ['D.A.P.', '30,5', 30.5],
    ['DAPcm', '30', 30],
    ['DAP (m)', '0,305', 30.5],
    ['DAP 1,30 m', '30', 30],
    ['Diámetro normal (mm)', '1.250,0', 125],
    ['Diameter at breast height (cm)', '1.250', 1.25],
    ['Diâmetro à altura do peito', '30', 30],
    ['Diameter', '10 in', 25.4],
    ['CAP', '94,2478', 30],
    ['Circunferência (m)', '0,942478', 30],
    ['GBH (in)', '31.41593', 25.4],
    ['DAP', '3,05E+01', 30.5],
  ])('“%s” of %s is a DBH of %d cm, without a question', async (header, cell, dbhCm) => {
    const { stems, asked } = await read(`Plot;${header}\n1;${cell}`);
    expect(stems[0].dbhCm).toBeCloseTo(dbhCm, 4);
    expect(asked).toEqual([]);
  });

  test.each([
    ['millimetres and decimetres', 'Dbh,Ht\n390,205\n480,330', 39, 20.5, 2],
    ['inches and feet', 'Dbh,Ht\n10,100\n14,80', 25.4, 30.48, 1],
    ['metres', 'DAP,Ht\n0.45,20\n0.6,24', 45, 20, 1],
    ['centimetres, though it may be inches', 'Plot,DBH\n1,12\n1,14', 12, null, 1],
  ])('a list that seems to be in %s is asked about', async (_, csv, dbhCm, heightM, questions) => {
    const { stems, asked } = await read(csv);
    expect(stems[0]).toMatchObject({ dbhCm, heightM });
    expect(asked.filter((label) => label.startsWith('Unit of'))).toHaveLength(questions);
  });

  test('a stated unit that the figures belie is asked about, and so is any bare DBH in US units', async () => {
    expect((await read('DAP (cm)\n0.45\n0.56')).asked).toEqual(['Unit of “DAP (cm)”']);
    const us = createLocale('en', 'us');
    expect((await read('DBH,Ht\n8,15', {}, us)).asked).toEqual(['Unit of “DBH”']);
  });

  test('an answer replaces the guess, and later guesses follow it', async () => {
    const { stems } = await read('DBH,Ht\n10,20', { 'Unit of “DBH”': 'in' });
    expect(stems[0]).toMatchObject({ dbhCm: 25.4, heightM: 6.096 });
  });

  test('“1.234” follows the decimal mark of its column', async () => {
    const points = await read('Plot;DBH cm\n1;1.234\n1;20.5');
    const commas = await read('Plot;DBH cm\n1;1.234\n1;20,5\n1;21');
    const whole = await read('Plot;DBH mm\n1;1.234\n1;205\n1;210');
    expect(whole.stems[0].dbhCm).toBe(123.4);
    expect(points.stems[0].dbhCm).toBe(1.234);
    expect(commas.refused).toMatchObject([{ row: 2 }]);
  });

  test('CBH is a girth only where no DBH stands beside it, and then with a question', async () => {
    expect(await read('cbh,dbh_cm\n8.5,20')).toMatchObject({ stems: [{ dbhCm: 20 }], asked: [] });
    const alone = await read('cbh_cm\n62.8');
    expect(alone.stemMeasure).toBe('girth');
    expect(alone.asked).toContain('Stems are measured by');
  });

  test.each([
    ['further stems', 'DAP3;DAP2;DAP1\n5;10;20\n;;30', [20, 5, 10, 30]],
    ['a caliper’s two readings', 'DAP1;DAP2\n20;21\n30;28', [20.5, 29]],
    ['two readings and their mean', 'DAP1;DAP2;DAP\n20;22;21', [21]],
    ['two years', 'DAP 2019;DAP 2024\n20;24', [24]],
  ])('several columns that look like %s are asked about', async (_, csv, dbhs) => {
    const { stems, asked } = await read(csv);
    expect(valuesOf(stems, 'dbhCm')).toEqual(dbhs);
    expect(asked).toHaveLength(1);
  });

  test('the girths of the stems come before a diameter worked out from them', async () => {
    const { stems } = await read('CAP1;DAP1;CAP2;DAP\n31,4159;10;15,708;11,2');
    expect(stems.map(({ dbhCm }) => dbhCm.toFixed(2))).toEqual(['10.00', '5.00']);
  });

  test('heights and status come from the same year as the DBH', async () => {
    const csv = 'DAP_09,Ht_09,dead_09,DAP_11,Ht_11,dead_11\n20,15,no,22,16,yes';
    expect((await read(csv)).stems).toMatchObject([{ dbhCm: 22, heightM: 16, dead: true }]);
  });
});

describe('heights', () => {
  test('their kind is asked about unless the header gives it', async () => {
    expect((await read('DAP;Altura\n30;20')).asked).toEqual(['Heights']);
    expect(await read('DAP;Altura total (HT)\n30;20')).toMatchObject({
      heightKind: 'total',
      hasHeights: true,
      asked: [],
    });
    expect(await read('DAP;HC\n30;12')).toMatchObject({ heightKind: 'merchantable', asked: [] });
  });

  test('estimates do not become measurements', async () => {
    const beside = await read('DAP;HT_EST;HT\n30;19,5;20\n25;18,2;');
    const marked = await read('DAP;HT;Altura estimada\n30;20;não\n25;18,2;sim');
    for (const { stems } of [beside, marked])
      expect(valuesOf(stems, 'heightM')).toEqual([20, null]);
    expect(beside.unread).toEqual(['HT_EST']);
    expect(await read('DAP;Altura estimada\n30;20')).toMatchObject({
      stems: [{ heightM: null }],
      asked: ['Height'],
    });
  });

  test('a row of units below the header is part of it', async () => {
    const list = await read('Tree,DBH,Total height\n,mm,ft\n1,300,100');
    expect(list).toMatchObject({ rows: 1, asked: [], stems: [{ dbhCm: 30, heightM: 30.48 }] });
  });
});

test.each([
  ['Status', 'Live', 'DEAD.', 0],
  ['Situação', 'viva', 'Morta em pé', 0],
  ['Muerto', '', 'x', 0],
  ['Alive', 'TRUE', 'FALSE', 0],
  ['Obs', 'D', 'morta/quebrada', 0],
  ['Espécie', 'Ipê', 'Morta', 0],
  ['Status', 'A', 'D', 1],
  ['STATUSCD', '1', '2', 2],
])('under “%s”, “%s” is live and “%s” is dead', async (header, live, dead, questions) => {
  const { stems, asked } = await read(`DBH cm,${header}\n20,${live}\n30,${dead}`);
  expect(valuesOf(stems, 'dead')).toEqual([false, true]);
  expect(asked).toHaveLength(questions);
});

describe('coordinates', () => {
  test.each([
    ['Lat;Long', '-1,775;-51,5'],
    ['Latitud;Longitud', `1°46'30 S;51°30' O`],
    ['coord_Y;coord_X', '-1,77500001;-51,50000001'],
  ])('“%s” of %s are kept', async (header, cells) => {
    const [{ lat, lon }] = (await read(`DAP;${header}\n30;${cells}`)).stems;
    expect([lat.toFixed(5), lon.toFixed(5)]).toEqual(['-1.77500', '-51.50000']);
  });

  test('metres within a plot are not taken for degrees', async () => {
    const list = await read('DAP,X,Y\n30,4.5123,12.8871\n25,17.2504,3.1192');
    expect(list).toMatchObject({ stems: [{ lat: null }, { lat: null }], unread: ['X', 'Y'] });
  });

  test('UTM needs its zone, and without one stays in the notes', async () => {
    const csv = 'DAP,Easting,Northing\n30,500000,10000000';
    expect(await read(csv)).toMatchObject({
      asked: ['UTM zone'],
      stems: [{ lat: null, notes: 'Northing: 10000000 · Easting: 500000' }],
    });
    // The equator, on the central meridian of zone 22.
    const [{ lat, lon }] = (await read(csv, { 'UTM zone': '22 south' })).stems;
    expect([lat, lon]).toEqual([0, -51]);
  });
});

test('plots numbered afresh in each stand stay apart', async () => {
  const list = await read('Estrato;Talhão;Parcela;DAP\nA;7;1;20\nA;8;1;30');
  expect(valuesOf(list.places, 'unit', 'plot')).toEqual([
    ['A', '7-1'],
    ['A', '8-1'],
  ]);
  expect(list.asked).toEqual(['Plots are numbered within']);
});

test('areas and plot sizes are taken from the file where it agrees with itself', async () => {
  const sized = await read('talhao;area_talhao;parcela;areaparc;dap\n1;12,09;1;500;20');
  expect([...sized.units]).toEqual([['1', 12.09]]);
  expect(sized.places[0].sizeM2).toBe(500);

  const nested = await read('parcela;factor_expansion;dap\n1;25;20\n1;25;22\n2;25;20\n2;5;50');
  expect(valuesOf(nested.places, 'sizeM2')).toEqual([400, null]);
  expect(nested.plotSizeProblem).toMatch(/nested or variable-radius/);
});
