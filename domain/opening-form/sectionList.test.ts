import fc from 'fast-check';

import { buildCompositeValues, buildFormValues, buildSectionValues } from '@/test/openingForm';

import {
  addSection,
  divideWidth,
  getSectionSum,
  keepEqualSplit,
  removeSection,
} from './sectionList';

const listWidths = (sections) => sections.map((section) => section.width_mm);

test.each([
  [3000, 3, [1000, 1000, 1000]],
  [1000, 3, [333, 333, 333]],
  [1202, 4, [301, 301, 300, 300]],
])('divides %i mm into %i sections', (width, sectionCount, expected) => {
  expect(divideWidth(width, sectionCount)).toEqual(expected);
});

test('divided widths always add up to within 1 mm', () => {
  const width = fc.integer({ min: 200, max: 6000 });
  const property = fc.property(width, fc.integer({ min: 1, max: 30 }), (total, sectionCount) => {
    const sum = divideWidth(total, sectionCount).reduce((first, second) => first + second);
    expect(Math.abs(sum - total)).toBeLessThanOrEqual(1);
  });
  fc.assert(property, { seed: 1 });
});

describe('when the width changes', () => {
  const changeWidth = (values, width_mm) =>
    listWidths(keepEqualSplit(values, { ...values, width_mm }));

  test('equal sections follow it', () => {
    const values = buildCompositeValues('2000', ['1000', '1000']);
    expect(changeWidth(values, '2400')).toEqual(['1200', '1200']);
  });

  test('blank sections follow it', () => {
    expect(changeWidth(buildCompositeValues('', ['', '']), '2400')).toEqual(['1200', '1200']);
  });

  test('widths that the user typed stay', () => {
    const values = buildCompositeValues('2000', ['800', '1200']);
    expect(changeWidth(values, '2400')).toEqual(['800', '1200']);
  });

  test('a single section always follows it', () => {
    const values = buildFormValues({ sections: [buildSectionValues({ width_mm: '1199' })] });
    expect(changeWidth(values, '900')).toEqual(['900']);
  });
});

test('adding to equal sections splits the width again', () => {
  const values = buildCompositeValues('3000', ['1500', '1500']);
  expect(listWidths(addSection(values, buildSectionValues()))).toEqual(['1000', '1000', '1000']);
});

test('a section added to typed widths takes the remainder', () => {
  const values = buildCompositeValues('3000', ['700', '1600']);
  expect(listWidths(addSection(values, buildSectionValues()))).toEqual(['700', '1600', '700']);
});

test('removing one of several equal sections splits the width again', () => {
  const values = buildCompositeValues('3000', ['1000', '1000', '1000']);
  expect(listWidths(removeSection(values, values.sections[1].id))).toEqual(['1500', '1500']);
});

test('the sum counts a blank section as 0', () => {
  expect(getSectionSum(buildCompositeValues('3000', ['1000', '']))).toEqual({
    sum_mm: 1000,
    width_mm: 3000,
    isValid: false,
  });
});
