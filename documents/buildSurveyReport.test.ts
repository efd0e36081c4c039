import { buildDocumentContext } from '@/test/buildDocumentContext';
import { extractText } from '@/test/extractText';
import { buildOpening, buildProject, buildVariant } from '@/test/factories';

import { buildSurveyReport } from './buildSurveyReport';

const signature = {
  signer_name: 'Ana Ruiz',
  signed_at: new Date(2027, 0, 4, 10, 30).toISOString(),
  svg_path: 'M10 10L200 90',
};

function buildReport({ opening: overrides, media, ...surveyFields } = {}) {
  const opening = buildOpening(overrides);
  const survey = {
    project: buildProject(),
    openings: [{ opening, variant: buildVariant() }],
    signature: null,
    isSignatureOutdated: false,
    ...surveyFields,
  };
  const reportMedia = { photoDataUris: [], missingPhotoCount: 0, voiceNoteCount: 0, ...media };
  const report = buildSurveyReport(
    buildDocumentContext(),
    survey,
    new Map([[opening.id, reportMedia]]),
  );
  return { ...report, text: extractText(report.html) };
}

test('starts with the client and the site', () => {
  expect(buildReport().text).toMatch(
    /^Survey report Northside Windows Client Harbour Hotel Project Ground floor Site 12 Quay Street/,
  );
});

test('shows the frame size, the measured size and the gaps between them', () => {
  const opening = { gap_left_mm: 20, gap_right_mm: 20, gap_top_mm: 20, gap_bottom_mm: 30 };

  const { text } = buildReport({ opening });

  expect(text).toContain('Frame (mm) 1160 × 1350 Measured (mm) 1200 × 1400');
  expect(text).toContain('Fitting gaps (mm) Left 20, right 20, top 20, bottom 30');
});

test('lists every reading of a width', () => {
  const { text } = buildReport({ opening: { additional_width_readings_mm: [1198, 1203] } });

  expect(text).toContain('Width readings (mm) 1200 / 1198 / 1203');
});

test('says by how much an opening is out of square', () => {
  const { text } = buildReport({ opening: { diag1_mm: 1840, diag2_mm: 1848, tolerance_mm: 5 } });

  expect(text).toContain('1840 / 1848 Out of square by 8 mm, with a tolerance of 5 mm');
});

test("keeps the users' markup as text", () => {
  const { html, text } = buildReport({
    opening: { ref: '<b>W1</b>', notes: '<img src=x>' },
    signature: { ...signature, signer_name: '<i>Ana</i>' },
  });

  expect(html).not.toMatch(/<b>W1|<img|<i>/);
  expect(text).toMatch(/<b>W1<\/b>.*<img src=x>.*<i>Ana<\/i>/);
});

test('inlines every photo', () => {
  const { html } = buildReport({
    media: { photoDataUris: Array(7).fill('data:image/jpeg;base64,AA') },
  });

  expect(html.match(/<img src="data:image\/jpeg;base64,AA"/g)).toHaveLength(7);
});

test('says how many photos are left out', () => {
  expect(buildReport({ media: { missingPhotoCount: 2 } }).text).toContain(
    '2 photos were not on this device and are left out.',
  );
});

test('ends an unsigned report with a line to sign on', () => {
  expect(buildReport().text).toMatch(/Name, date and signature$/);
});

test('draws the signature with its signer and time', () => {
  const { html, text } = buildReport({ signature });

  expect(html).toContain('d="M10 10L200 90"');
  expect(text).toMatch(/Signed by Ana Ruiz on January 4, 2027 at 10:30 AM$/);
  expect(text).not.toContain('earlier version');
});

test('says at the top and beside the signature that it covers an earlier version', () => {
  const { text } = buildReport({ signature, isSignatureOutdated: true });

  expect(text.match(/This signature covers an earlier version/g)).toHaveLength(2);
  expect(text).not.toContain('I confirm');
});
