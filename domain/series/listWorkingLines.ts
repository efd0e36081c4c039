import type { TFunction } from 'i18next';

import type { SeriesRules } from '@/domain/cut-list/calculateCutList';
import { MAX_PANE_SIZE_MM } from '@/domain/cut-list/calculatePanes';
import { getCutAngles } from '@/domain/cut-list/calculatePieces';
import { MAX_QUANTITY } from '@/domain/cut-list/evaluateRule';
import {
  explainCutList,
  type PaneExplanation,
  type PieceExplanation,
  type Step,
} from '@/domain/cut-list/explainCutList';
import type { CutAngles } from '@/domain/drawing/cutShape';
import { formatFormulaError } from '@/domain/formula/formulaError';
import { formatSize } from '@/domain/opening/formatOpening';
import type { Measurements } from '@/domain/opening/measurements';

import { formatProfileTitle } from './describeRule';

/** One piece or pane of the test calculator. It has a `result` or an `error`. */
export type WorkingLine = {
  key: string;
  title: string;
  angles?: CutAngles;
  result?: { size: string; qty: number };
  workings: string[];
  error?: string;
};

type LineContent = Omit<WorkingLine, 'key'>;

/** Gives the group of pieces and the group of panes, each only if it has a line. */
export function listWorkingLines(
  t: TFunction,
  measurements: Measurements,
  series: SeriesRules,
): { key: string; rows: WorkingLine[] }[] {
  const { pieces, panes } = explainCutList(measurements, series);
  const groups = [
    { key: t('catalog.calculator.pieces'), lines: pieces.map((piece) => buildPieceLine(t, piece)) },
    { key: t('catalog.pane.title'), lines: panes.map((pane) => buildPaneLine(t, pane)) },
  ];
  return groups
    .filter(({ lines }) => lines.length > 0)
    .map(({ key, lines }) => ({
      key,
      rows: lines.map((line, index) => ({ ...line, key: String(index) })),
    }));
}

function buildPieceLine(t: TFunction, piece: PieceExplanation): LineContent {
  const { profile, length, quantity } = piece;
  const line = {
    title: formatProfileTitle(t, profile),
    angles: getCutAngles(profile),
    workings: [formatLengthWorking(t, length), ...listQuantityWorkings(t, quantity)],
  };
  if (!length.isValid)
    return { ...line, error: formatLengthError(t, length, profile.stock_length_mm) };
  if (!quantity.isValid) return { ...line, error: formatQuantityError(t, quantity) };
  const qty = quantity.value * piece.repetitionCount;
  return { ...line, result: { size: String(length.value), qty } };
}

function buildPaneLine(t: TFunction, pane: PaneExplanation): LineContent {
  const { width, height, quantity } = pane;
  const line = {
    title: t('catalog.pane.numbered', { number: pane.pane_number }),
    workings: [
      formatLengthWorking(t, width),
      formatLengthWorking(t, height),
      ...listQuantityWorkings(t, quantity),
    ],
  };
  if (!width.isValid) return { ...line, error: formatLengthError(t, width, MAX_PANE_SIZE_MM) };
  if (!height.isValid) return { ...line, error: formatLengthError(t, height, MAX_PANE_SIZE_MM) };
  if (!quantity.isValid) return { ...line, error: formatQuantityError(t, quantity) };
  const size = formatSize({ width_mm: width.value, height_mm: height.value });
  return { ...line, result: { size, qty: quantity.value } };
}

/** Appends the rounded length only where rounding changed it. */
function formatLengthWorking(t: TFunction, { working, isValid, value }: Step): string {
  const isRounded = isValid && working.split(' = ').at(-1) !== String(value);
  return isRounded ? t('catalog.calculator.cut', { working, length: value }) : working;
}

function listQuantityWorkings(t: TFunction, { working, value, isValid }: Step): string[] {
  const isPlainNumber = isValid && working === String(value);
  return isPlainNumber ? [] : [`${t('catalog.rule.quantity')}: ${working}`];
}

function formatLengthError(t: TFunction, { formulaError }: Step, maximum: number): string {
  if (formulaError) return formatFormulaError(t, formulaError);
  return t('catalog.calculator.invalidLength', { maximum });
}

function formatQuantityError(t: TFunction, { formulaError }: Step): string {
  if (formulaError) return formatFormulaError(t, formulaError);
  return t('catalog.calculator.invalidQuantity', { maximum: MAX_QUANTITY });
}
