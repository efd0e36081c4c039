import { buildOpening, buildSeries } from '@/test/factories';
import { getOfficialSeries, listOfficialSeries } from '@/test/officialSeries';
import {
  buildCompositeValues,
  buildFormDependencies,
  buildFormValues,
  buildSectionValues,
} from '@/test/openingForm';

import { changeSeries, changeType, findDefaultSeries } from './changeProduct';

const generic = getOfficialSeries('Generic aluminium composite');
const superior = getOfficialSeries('Superior 83 QT');

describe('changeType', () => {
  const changeWindow = (overrides, type) =>
    changeType(
      buildFormValues({ series_id: superior.id, ...overrides }),
      type,
      buildFormDependencies(),
    );

  test('switches to a series that builds the type', () => {
    expect(changeWindow({}, 'blind').series_id).toBe(getOfficialSeries('Generic roller blind').id);
  });

  test('keeps a series that builds the type', () => {
    expect(changeWindow({}, 'composite').series_id).toBe(superior.id);
  });

  test('resets the gaps and keeps the size', () => {
    expect(changeWindow({ gap_left_mm: '10' }, 'door')).toMatchObject({
      gap_left_mm: '',
      width_mm: '1200',
      height_mm: '1400',
    });
  });

  test('renews an automatic reference', () => {
    expect(changeWindow({ ref: 'W1' }, 'door').ref).toBe('D1');
  });

  test('keeps a reference that the user typed', () => {
    expect(changeWindow({ ref: 'Porch' }, 'door').ref).toBe('Porch');
  });

  test('gives a composite two equal sections', () => {
    const { sections } = changeWindow({}, 'composite');
    expect(sections.map((section) => section.width_mm)).toEqual(['600', '600']);
  });

  test('leaves a window one section, as wide as the opening', () => {
    const composite = { ...buildCompositeValues('3000', ['800', '2200']), series_id: generic.id };
    const { sections } = changeType(composite, 'window', buildFormDependencies());
    expect(sections).toMatchObject([{ width_mm: '3000' }]);
  });
});

describe('changeSeries', () => {
  test('replaces a hinge type that the series lacks', () => {
    const section = buildSectionValues({ kind: 'hinged', hinge_type: 'tilt_turn', hinge: 'left' });
    const { sections } = changeSeries(buildFormValues({ sections: [section] }), superior);
    expect(sections).toMatchObject([{ kind: 'hinged', hinge_type: 'top_hung', hinge: null }]);
  });

  test('removes a top light that the series cannot build', () => {
    const section = buildSectionValues({ top_light_height_mm: '400' });
    const { sections } = changeSeries(buildFormValues({ sections: [section] }), superior);
    expect(sections).toMatchObject([{ top_light_height_mm: '' }]);
  });
});

describe('findDefaultSeries', () => {
  const own = buildSeries({ name: 'Workshop 50' });
  const findName = (overrides) =>
    findDefaultSeries(buildFormDependencies(overrides).context, 'window').name;

  test("prefers a template to a manufacturer's series", () => {
    expect(findName({})).toBe('Generic aluminium composite');
  });

  test("prefers the company's own series to a template", () => {
    expect(findName({ series: [...listOfficialSeries(), own] })).toBe('Workshop 50');
  });

  test('prefers the series that the project last used for the type', () => {
    const openings = [buildOpening({ series_id: superior.id })];
    expect(findName({ series: [own, superior], openings })).toBe('Superior 83 QT');
  });
});
