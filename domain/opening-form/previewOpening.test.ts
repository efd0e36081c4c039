import { createI18n } from '@/locales/i18n';
import { buildCompositeValues, buildFormValues } from '@/test/openingForm';

import { describeDeductions } from './describeDeductions';
import { createPreviewBuilder } from './previewOpening';

const { t } = createI18n('en');
const buildPreview = createPreviewBuilder(t);
const describeValues = (overrides) =>
  describeDeductions(t, buildPreview(buildFormValues(overrides)).measurements);

test('draws an opening whose reference is still blank', () => {
  expect(buildPreview(buildFormValues({ ref: '' })).opening).toMatchObject({ width_mm: 1200 });
});

test('gives no dimensions while a gap is not a number', () => {
  expect(buildPreview(buildFormValues({ gap_top_mm: '1,5' })).measurements).toBeNull();
});

test('gives no dimensioned drawing while the sections do not add up', () => {
  expect(buildPreview(buildCompositeValues('3000', ['1000', '900'])).opening).toBeNull();
});

test('says that nothing was deducted', () => {
  expect(describeValues({ tolerance_mm: '5' })).toBe('no fitting gap');
});

test('names the readings, gaps and tolerance that were deducted', () => {
  const description = describeValues({
    width2_mm: '1195',
    gap_left_mm: '10',
    gap_top_mm: '-20',
    diag1_mm: '1840',
    diag2_mm: '1850',
    tolerance_mm: '5',
  });
  expect(description).toBe(
    'smallest reading used; gaps left 10, right 0, top -20, bottom 0; tolerance 5',
  );
});
