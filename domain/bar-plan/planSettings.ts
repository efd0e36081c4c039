import type { BarPlan, PlanGroup } from '@/types/records';
import { groupBy } from '@/utils/groupBy';

import type { SawSettings } from './cutRules';
import { getGroupKey } from './planGroups';
import { sortNewestFirst } from './planViews';

export type PlanSettings = SawSettings & {
  /** The stock length of all groups, or null for each profile's own. */
  stock_length_mm: number | null;
  /** Overrides `stock_length_mm`, by group key. */
  groupStockLengths: Record<string, number>;
  usesOffcuts: boolean;
};

export function getStockLength(settings: PlanSettings, group: PlanGroup): number {
  return (
    settings.groupStockLengths[getGroupKey(group)] ??
    settings.stock_length_mm ??
    group.stock_length_mm
  );
}

/** Gives the settings of each group's newest plan, or the defaults if `plans` is empty. */
export function getSavedSettings(plans: readonly BarPlan[], defaultKerfMm: number): PlanSettings {
  const plansByGroup = groupBy(sortNewestFirst(plans), (plan) => getGroupKey(plan.group));
  const newestFirst = Array.from(plansByGroup.values(), ([newestPlan]) => newestPlan);
  const stockLengths = new Set(newestFirst.map((plan) => plan.stock_length_mm));
  const overriddenPlans = newestFirst.filter(
    (plan) => plan.stock_length_mm !== plan.group.stock_length_mm,
  );
  const sharedLength = stockLengths.size === 1 ? overriddenPlans[0]?.stock_length_mm : undefined;
  const groupEntries = overriddenPlans.map((plan) => [
    getGroupKey(plan.group),
    plan.stock_length_mm,
  ]);
  return {
    kerf_mm: newestFirst[0]?.kerf_mm ?? defaultKerfMm,
    end_trim_mm: newestFirst[0]?.end_trim_mm ?? 0,
    stock_length_mm: sharedLength ?? null,
    groupStockLengths: sharedLength ? {} : Object.fromEntries(groupEntries),
    usesOffcuts: true,
  };
}
