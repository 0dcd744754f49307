import fc from 'fast-check';

import { plotMap } from '@/core/charts/plotMap';
import { rankChart } from '@/core/charts/rankChart';
import { createLocale } from '@/core/i18n/locale';
import { explainFailure } from '@/core/Refusal';
import { sectionsFor } from '@/features/export/report/buildReport';
import { composeReport, printReport } from '@/features/export/report/sendReport';

import { ProjectBuilder } from '../../dev/samples/projectBuilder';
import { syntheticProject } from '../../dev/samples/syntheticProject';
import { sampleProject } from './sample';
import { anyProject, anyReader, quietly, sourceFor } from './support';

const english = createLocale('en', 'metric');

async function reportOf(data, { leftOut = [], longestList = 5000, limit = 60, ...scope } = {}) {
  const source = sourceFor(data, scope);
  const files = { inline: async (path, maxPx) => `data:${path} at ${maxPx}` };
  const photos = { files, limit, paths: new Map(data.photos.map(({ id }, i) => [id, `${i}.jpg`])) };
  const sections = sectionsFor(source).filter((key) => !leftOut.includes(key));
  const { html } = await composeReport(
    source,
    { sections, paper: 'a4', longestList, photos },
    quietly,
  );
  const text = html
    .replace(/^.*?<\/head>/s, '')
    .replace(/<[^>]*>/g, ' ')
    .replace(/\s+/g, ' ');
  return {
    html,
    text,
    titles: [...html.matchAll(/<\/span> (.*?)<\/h2>/g)].map(([, title]) => title),
  };
}

describe('the report', () => {
  it('has each section and chart, and the worked estimate', async () => {
    const { html, text, titles } = await reportOf(sampleProject().data);
    expect(titles.join(', ')).toBe(
      'Summary, Results by unit, Sampling statistics, Species composition, Stand table, Products, ' +
        'Biomass and carbon, Map, Data checks, Methods, Signatures, Plot list, Photos, Tree list',
    );
    expect(html.match(/role="img"/g)).toHaveLength(5);
    expect(text).toContain('Total volume 226.19 m³ ± 434.39 (192.0 %) 22.62 m³/ha');
    expect(text).toContain('Target not met');
    expect(text).toContain('North 007 Measured 500 -23.550520 -46.633308 22.0 20.0 1.41 14.14');
    expect(text).toMatch(/Pinus radiata 0\.500 \[1\].*\[1\] Species value · GWDD v1.*dryad\.234/);
  });

  it('is in the reader’s language and units', async () => {
    const { text } = await reportOf(sampleProject().data, { language: 'pt', system: 'us' });
    // 226.195 m³ at 35.3147 ft³ each.
    expect(text).toContain('Volume total 7.988,0 ft³');
    expect(text).toContain('g = π/4 · (DAP/12)²');
    expect(text).not.toMatch(/m³|\/ha|\bcm\b/);
  });

  it('calls a census a full count, with no sampling', async () => {
    const { text, titles } = await reportOf(syntheticProject({ trees: 100, plots: 0 }));
    expect(text).toContain('± 0, full count');
    expect(text).not.toContain('Target met');
    expect(titles).not.toContain('Sampling statistics');
  });

  it('says what is missing', async () => {
    const builder = new ProjectBuilder();
    const unit = builder.unit();
    expect((await reportOf(builder.data)).text).toContain('Nothing has been measured yet');

    builder.tree(builder.plot(unit), { dbhCm: 30 });
    const { text } = await reportOf(builder.data);
    expect(text).toContain('Total volume — Withheld until every tree has a height');
    expect(text).toContain('A sampling error needs another plot in: Unit 1.');
  });

  it('gives the sample size before any plot is measured', async () => {
    const builder = new ProjectBuilder();
    builder.unit();
    [100, 120, 80].forEach((volume) => builder.pilotValue(volume));
    expect((await reportOf(builder.data)).text).toMatch(/CV 20 %.* 49\.3 %.*Required plots 17/);
  });

  it('holds nothing of the units and sections that were left out', async () => {
    const { data } = sampleProject();
    const { html, titles } = await reportOf(data, {
      leftOutUnits: [data.units[1].id],
      leftOut: ['map'],
    });
    expect(html).not.toMatch(/South|Tectona|1\.jpg/);
    expect(titles).not.toContain('Map');
  });

  it('downsizes photos, and owns up to those and the lists that it has no room for', async () => {
    const { html, text } = await reportOf(sampleProject().data, { limit: 1, longestList: 6 });
    expect(html.match(/data:\d\.jpg at \d+/g)).toEqual(['data:0.jpg at 800']);
    expect(text).toContain('Photos shown: 1 of 2. North · Plot 007 · Tree 1');
    expect(text).toContain('With 7 rows, this list is too long to print');
  });

  it('keeps everything that users typed as text', async () => {
    const typed = '<u>Ñandú & "Co"</style>';
    const { data } = sampleProject({ name: typed });
    for (const record of [
      data.units[0],
      data.plots[0],
      data.species[1],
      data.products[0],
      data.points[0],
    ]) {
      for (const key of ['name', 'code', 'scientific', 'common', 'label'])
        if (key in record) record[key] = typed;
    }
    data.reportDetails = Object.fromEntries(
      ['client', 'location', 'author', 'organisation', 'remarks', 'logo'].map((key) => [
        key,
        typed,
      ]),
    );
    const { html } = await reportOf(data);
    expect(html).toContain('<h1>&lt;u&gt;Ñandú &amp; &quot;Co&quot;&lt;/style&gt;</h1>');
    expect(html).not.toMatch(/<u>|"Co"/);
    expect(html.match(/<\/style>/g)).toHaveLength(1);
  });

  it('has no NaN for any project, in any language', () =>
    fc.assert(
      fc.asyncProperty(anyProject, anyReader, async (data, reader) => {
        expect((await reportOf(data, reader)).html).not.toMatch(
          /NaN|Infinity|∞|undefined|null|\[object/,
        );
      }),
      { seed: 4, numRuns: 100 },
    ));
});

describe('the report’s drawings', () => {
  const acrossOf = ({ path }) => [...path.matchAll(/[ML](\S+) /g)].map(([, x]) => Number(x));

  it('put an error bar’s ends at its limits', () => {
    const look = { width: 600, title: '', as: 'points' };
    const { shapes, labels } = rankChart(
      [{ name: 'North', value: 60, error: 20 }],
      look,
      english.format,
    );
    const at = (tick) => expect.closeTo(labels.find(({ text }) => text === tick).x, 0);
    expect(acrossOf(shapes.find(({ stroke }) => stroke === 'text')).slice(0, 2)).toEqual([
      at('40'),
      at('80'),
    ]);
  });

  it('measure the map truly with its scale bar', () => {
    // At 60° north, 0.01° of longitude is 557 m.
    const markers = [10, 10.01].map((lon) => ({ lat: 60, lon, kind: 'measured' }));
    const { shapes, labels } = plotMap(
      markers,
      { width: 760, height: 600 },
      { measured: 'Plot' },
      english.format,
    );
    const [west, east] = acrossOf(shapes.find(({ fill }) => fill === 'primary'));
    const [from, to] = acrossOf(shapes.find(({ fill }) => fill === 'card'));
    const metres = parseFloat(labels.find(({ text }) => text.endsWith('\u00a0m')).text);
    expect((metres * (east - west)) / (to - from)).toBeCloseTo(557, -1);
  });
});

describe('printing', () => {
  const job = { html: '<p>Report</p>', paper: 'a4', fileName: 'A.pdf' };
  const pages = () => ({ deliver: jest.fn(quietly), discard: jest.fn(quietly) });
  const after = (ms, printout) => ({
    print: () => new Promise((done) => setTimeout(done, ms, printout)),
  });
  async function outcome(printer, report = quietly) {
    const printing = printReport(job, printer, english, report).catch((error) =>
      explainFailure(error, english),
    );
    await jest.runAllTimersAsync();
    return printing;
  }
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('waits for slow pages', async () => {
    const printout = pages();
    expect(await outcome(after(30_000, printout))).toBeUndefined();
    expect(printout.deliver).toHaveBeenCalledTimes(1);
  });

  it('gives up on a print that hangs, and throws away pages that come too late', async () => {
    const printout = pages();
    expect(await outcome(after(120_000, printout))).toMatch(/took too long/);
    expect(printout.deliver).not.toHaveBeenCalled();
    expect(printout.discard).toHaveBeenCalled();
  });

  it('can be cancelled while it waits', async () => {
    const printout = pages();
    const report = jest.fn().mockResolvedValueOnce().mockRejectedValue(new Error('cancelled'));
    expect(await outcome(after(5000, printout), report)).toMatch(/cancelled/);
    expect(printout.deliver).not.toHaveBeenCalled();
  });
});
